/**
 * Converts an amount typed with a comma or a point to the API's format: "1.234,5" becomes "1234.5".
 * Text that is not clearly an amount, such as "1.234", is returned unchanged for validation to reject.
 */
export const normalizeTypedAmount = (text: string): string => {
  const amount = text.replace(/\s/g, '');
  const match =
    /^(\d*)[.,](\d{0,2})$/.exec(amount) ??
    /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/.exec(amount) ??
    /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/.exec(amount);
  if (!match) {
    return amount;
  }
  const [, units, fraction] = match;
  return `${units.replace(/\D/g, '') || '0'}.${fraction || '0'}`;
};
