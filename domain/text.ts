/** Removes the zero-width spaces and direction marks that text copied from a web page can carry. */
export const removeZeroWidthCharacters = (text: string): string =>
  text.replace(/[\u200b\u200e\u200f]/g, '');

/** Lowercases `text`, removes diacritics and collapses whitespace, for search and comparison. */
export const normalizeText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Drops case, punctuation, leading zeros and a spreadsheet's trailing ".0" from a guide number or procedure code. */
export const normalizeIdentifier = (identifier: string): string =>
  // Most identifiers are plain digits, which are already normal.
  /^[1-9]\d*$/.test(identifier)
    ? identifier
    : normalizeText(identifier)
        .replace(/\.0$/, '')
        .replace(/[^a-z0-9]/g, '')
        .replace(/^0+(?=.)/, '');
