import {createFieldError} from './errors';
import {sumAmounts} from './money';

/** Modulo 11 check digit. Weights run from 2 to `maxWeight`, right to left, and then repeat. */
const calculateCheckDigit = (body: string, maxWeight: number): number => {
  const weightedValues = [...body]
    .reverse()
    .map(
      (character, index) =>
        (character.charCodeAt(0) - '0'.charCodeAt(0)) *
        (2 + (index % (maxWeight - 1))),
    );
  const remainder = sumAmounts(weightedValues) % 11;
  return remainder < 2 ? 0 : 11 - remainder;
};

const hasValidCheckDigits = (taxId: string, maxWeight: number): boolean => {
  const body = taxId.slice(0, -2);
  const firstDigit = calculateCheckDigit(body, maxWeight);
  const secondDigit = calculateCheckDigit(body + firstDigit, maxWeight);
  return taxId.endsWith(`${firstDigit}${secondDigit}`);
};

/** Validates a CPF (11 digits) or a CNPJ (12 letters or digits and 2 check digits). */
export const isBrazilianTaxId = (text: string): boolean => {
  const taxId = text.toUpperCase().replace(/[.\-/\s]/g, '');
  if (/^(.)\1*$/.test(taxId)) {
    return false;
  }
  if (/^\d{11}$/.test(taxId)) {
    return hasValidCheckDigits(taxId, 11);
  }
  return /^[A-Z\d]{12}\d{2}$/.test(taxId) && hasValidCheckDigits(taxId, 9);
};

/** Only organizations in BRL have their tax IDs validated. */
export const assertValidTaxId = (
  taxId: string | null,
  currency: string,
): void => {
  if (taxId && currency === 'BRL' && !isBrazilianTaxId(taxId)) {
    throw createFieldError('taxId', 'invalid_tax_id');
  }
};
