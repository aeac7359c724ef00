import {normalizeText} from '../../../../domain/text';

const TOTAL_LABEL =
  /^\W*((valor|vl\.?|grand|page) )?((sub[ -]?)?tota(l|ls|is)|soma|somat[oó]rio|sum)\b(?!-\d)/i;

/** Column names with the same key name the same column. */
export const getColumnKey = (name: string): string =>
  normalizeText(name).replace(/[\s_.]/g, '');

export const isTotalLabel = (cell: string): boolean => TOTAL_LABEL.test(cell);

export const hasWord = (cell: string): boolean => /\p{L}{3}/u.test(cell);

/** Tells a number or code, such as "AB-204790", from prose that has digits, such as "Página 1 de 2". */
export const isIdentifier = (cell: string): boolean =>
  /\d/.test(cell) && !(/\s/.test(cell) && hasWord(cell));

/** Returns an empty string for the dashes and null markers that exports print in unused text cells. */
export const removePlaceholder = (cell: string): string =>
  /^([-–—.*]+|n\/a|null|nan)$/i.test(cell) ? '' : cell;
