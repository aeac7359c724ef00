export const reports = {
  reports: {
    byAgreement: 'By agreement',
    emptyTitle: 'Nothing in this period',
    emptyMessage:
      'No guide was submitted and no payment came in. Choose another period.',
  },
};
