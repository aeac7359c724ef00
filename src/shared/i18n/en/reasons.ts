export const reasons = {
  reasons: {
    rounding: 'Rounding',
    shortPayment: 'Short payment',
    code: 'Code {{code}}',
    none: 'No reason given',
  },
};
