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
    draftSaved: 'Draft saved',
    saved: 'Guide saved',
    reloaded: 'Reloaded, with your changes kept. Review and save.',
  },
};
