export const reports = {
  reports: {
    groupings: {
      agreement: 'Agreement',
      procedure: 'Procedure',
      doctor: 'Doctor',
    },
    rowCounts: {
      agreement_one: '{{count, number}} agreement',
      agreement_other: '{{count, number}} agreements',
      procedure_one: '{{count, number}} procedure',
      procedure_other: '{{count, number}} procedures',
      doctor_one: '{{count, number}} doctor',
      doctor_other: '{{count, number}} doctors',
    },
    bases: {
      billed: 'Submitted in the period',
      received: 'Paid in the period',
      rejected: 'Of what was billed',
    },
    sortTitle: 'Sort by',
    sortedBy: 'Sort: {{key}}',
    sortAscending: 'Sort ascending',
    sortDescending: 'Sort descending',
    sortKeys: {
      billed: 'Billed',
      received: 'Received',
      rejected: 'Rejected',
      rejectionRate: 'Rejection rate',
      name: 'Name',
    },
    export: 'Export',
    fileTitle: 'Report by {{grouping}} {{company}} {{from}} to {{to}}',
    code: 'Code',
    rateColumn: 'Rejection rate (%)',
    emptyTitle: 'Nothing in this period',
    emptyMessage:
      'No guide was submitted and no payment came in. Choose another period.',
  },
};
