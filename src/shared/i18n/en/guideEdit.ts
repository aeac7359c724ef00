export const guideEdit = {
  guideEdit: {
    newTitle: 'New guide',
    editTitle: 'Edit guide',
    doctorsCompany: 'The doctor’s',
    payerNumberHint:
      'Optional. Some statements show only the payer’s own number or the authorization.',
    addItem: 'Add item',
    editItem: 'Edit item',
    noItems: 'Add each procedure billed on this guide.',
    saveDraft: 'Save draft',
    saveAndAdd: 'Save and add another',
    draft: {saved: 'Draft saved', queued: 'Draft saved on this device'},
    checkFields: 'Check these fields: {{labels}}.',
    patientSuggestions: 'Earlier patients',
    procedureSuggestions: 'Earlier procedures',
    previousItems: 'From this patient’s last guide',
    recentItems: 'Recent with this agreement',
    saved: 'Guide saved',
    reloaded: 'Reloaded, with your changes kept. Review and save.',
  },
};
