/** Two items that total 250.00. */
export const DEFAULT_ITEMS = [
  {
    procedureCode: '10101012',
    description: 'Consulta',
    quantity: 2,
    unitPrice: '100.00',
  },
  {
    procedureCode: '40101010',
    description: 'Eletrocardiograma',
    quantity: 1,
    unitPrice: '50.00',
  },
];

/** Creates a new owner and an organization with one 30-day agreement and one doctor. */
export const createClinic = async (server, organizationFields = {}) => {
  const owner = await server.signIn();
  const organization = await owner.post('/organizations', {
    name: 'Clínica Aurora',
    ...organizationFields,
  });
  const api = owner.selectOrganization(organization.id);
  const agreement = await api.post('/agreements', {
    payerName: 'Vitalis Saúde',
    paymentTermDays: 30,
  });
  const doctor = await api.post('/doctors', {
    name: 'Helena Matos',
    registryNumber: 'CRM-SP 104233',
  });

  let guideCount = 0;
  const buildGuide = (fields = {}) => ({
    number: String(1000 + ++guideCount),
    agreementId: agreement.id,
    doctorId: doctor.id,
    patientName: 'Conceição Ferreira',
    serviceDate: '2025-01-10',
    items: DEFAULT_ITEMS,
    ...fields,
  });

  // Each action below takes the latest version of a guide and returns the next one.
  const postToGuide = (guide, path, body = {}) =>
    api.post(path, {version: guide.version, ...body});
  const createDraft = (fields?) => api.post('/guides', buildGuide(fields));

  return {
    api,
    organization,
    agreement,
    doctor,
    buildGuide,
    createDraft,
    postToGuide,
    createSubmittedGuide: async ({submittedOn, ...fields}: any = {}) => {
      const draft = await createDraft(fields);
      return postToGuide(draft, `/guides/${draft.id}/submit`, {submittedOn});
    },
    reloadGuide: guide => api.get(`/guides/${guide.id}`),
    editGuide: (guide, changes) =>
      api.put(`/guides/${guide.id}`, {...guide, ...changes}),
    recordPayment: (guide, amount, fields = {}) =>
      postToGuide(guide, `/guides/${guide.id}/payments`, {amount, ...fields}),
    addRejection: (guide, amount, fields = {}) =>
      postToGuide(guide, `/guides/${guide.id}/rejections`, {
        amount,
        reasonText: 'Price above the contract',
        ...fields,
      }),
    /** Disputes the guide's latest rejection. */
    fileDispute: (guide, claimedAmount) =>
      postToGuide(guide, `/rejections/${guide.rejections.at(-1).id}/disputes`, {
        claimedAmount,
        argument: 'The contract allows this price.',
      }),
    /** Closes the latest dispute of the guide's latest rejection. */
    closeDispute: (guide, status, recoveredAmount?) =>
      postToGuide(
        guide,
        `/disputes/${guide.rejections.at(-1).disputes.at(-1).id}/close`,
        {status, recoveredAmount},
      ),
  };
};
