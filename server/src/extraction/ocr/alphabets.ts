/**
 * Maps a recognized character to the one that it stands for, to an empty string to ignore it, or to
 * undefined when it cannot occur.
 */
export type Alphabet = (character: string) => string | undefined;

/** The letters that the model confuses with each digit, indexed by the digit. */
const DIGIT_HOMOGLYPHS = [
  'OoDQe',
  'Iil',
  'Zz',
  '',
  '',
  'Ss',
  'Gb',
  '',
  'B',
  'g',
];

export const toLatinCharacter: Alphabet = character =>
  /^[ -ÿ]$/.test(character) ? character : undefined;

export const toDigit: Alphabet = character => {
  if (/^\d$/.test(character)) {
    return character;
  }
  if (/^[ .,:/|_·'-]$/.test(character)) {
    return '';
  }
  const digit = DIGIT_HOMOGLYPHS.findIndex(letters =>
    letters.includes(character),
  );
  return digit < 0 ? undefined : String(digit);
};

export const toMoneyCharacter: Alphabet = character => {
  if (/^[R$€£]$/.test(character)) {
    return '';
  }
  return /^[.,]$/.test(character) ? '.' : toDigit(character);
};

export const toIdentifierCharacter: Alphabet = character =>
  /^[a-z./-]$/i.test(character) ? character.toUpperCase() : toDigit(character);
