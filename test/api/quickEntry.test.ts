import {createClinic, DEFAULT_ITEMS} from '../support/clinic';
import {OCTOBER, setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
let otherAgreement;
beforeEach(async () => {
  clinic = await createClinic(server);
  otherAgreement = await clinic.api.post('/agreements', {
    payerName: 'Sanare',
    paymentTermDays: 60,
  });
});

describe('patient suggestions', () => {
  const suggestPatients = async (q, agreementId?) =>
    (await clinic.api.get('/patients', {q, agreementId})).items;

  test.each(['co', 'CONCEICAO f', 'conceição ferreira', 'ferr', 'con fer'])(
    '"%s" finds the patient',
    async q => {
      await clinic.createDraft({patientCard: '0064'});
      await clinic.createDraft({patientName: 'André Lima'});
      expect(await suggestPatients(q)).toMatchObject([
        {patientName: 'Conceição Ferreira', patientCard: '0064'},
      ]);
    },
  );

  test('a patient appears once, with the procedures of their latest guide', async () => {
    await clinic.createDraft();
    await clinic.createDraft({items: [DEFAULT_ITEMS[1]]});
    expect(await suggestPatients('con')).toMatchObject([
      {procedureCodes: ['40101010']},
    ]);
  });

  test('namesakes with different cards are separate patients', async () => {
    await clinic.createDraft({patientCard: '1'});
    await clinic.createDraft({patientCard: '2'});
    expect(await suggestPatients('con')).toMatchObject([
      {patientCard: '2'},
      {patientCard: '1'},
    ]);
  });

  test('patients of the chosen agreement come first', async () => {
    await clinic.createDraft({agreementId: otherAgreement.id});
    await clinic.createDraft();
    const [firstPatient] = await suggestPatients('con', otherAgreement.id);
    expect(firstPatient.agreementName).toBe('Sanare');
  });

  test('a corrected name is no longer suggested', async () => {
    await clinic.editGuide(await clinic.createDraft(), {
      patientName: 'Ana Lima',
    });
    expect(await suggestPatients('con')).toEqual([]);
  });

  test.each(['con', 'ferr'])(
    '"%s" finds no patient of another organization',
    async q => {
      await (await createClinic(server)).createDraft();
      expect(await suggestPatients(q)).toEqual([]);
    },
  );

  test.each(['', '%', '"con" OR', 'a\0b', '1001'])(
    '%j matches no name',
    async q => {
      await clinic.createDraft();
      expect(await suggestPatients(q)).toEqual([]);
    },
  );
});

describe('procedure suggestions', () => {
  const suggestProcedures = async (q, agreementId = clinic.agreement.id) =>
    (await clinic.api.get('/procedures', {q, agreementId})).items;
  const billConsultation = (unitPrice, agreementId = clinic.agreement.id) =>
    clinic.createDraft({
      agreementId,
      items: [{...DEFAULT_ITEMS[0], unitPrice}],
    });

  test.each(['4010', 'ELÉTRO'])('"%s" finds the procedure', async q => {
    await clinic.createDraft();
    expect(await suggestProcedures(q)).toEqual([
      {
        procedureCode: '40101010',
        description: 'Eletrocardiograma',
        unitPrice: '50.00',
      },
    ]);
  });

  test('a description that starts with the text comes first', async () => {
    await clinic.createDraft({
      items: [
        {...DEFAULT_ITEMS[0], description: 'Consulta eletiva'},
        DEFAULT_ITEMS[1],
      ],
    });
    expect(await suggestProcedures('elet')).toMatchObject([
      {description: 'Eletrocardiograma'},
      {description: 'Consulta eletiva'},
    ]);
  });

  test('the price is the last one used with the agreement', async () => {
    await billConsultation('100.00');
    await billConsultation('110.00');
    await billConsultation('95.00', otherAgreement.id);
    expect(await suggestProcedures('consulta')).toMatchObject([
      {unitPrice: '110.00'},
    ]);
  });

  test('another agreement’s procedure comes without a price', async () => {
    await billConsultation('95.00', otherAgreement.id);
    expect(await suggestProcedures('consulta')).toMatchObject([
      {description: 'Consulta', unitPrice: null},
    ]);
  });

  test('another organization’s procedures are not suggested', async () => {
    await (await createClinic(server)).createDraft();
    expect(await suggestProcedures('')).toEqual([]);
  });
});

describe('submitting drafts together', () => {
  const submitDrafts = guides =>
    clinic.api.post('/guides/submit', {
      guides: guides.map(({id, version}) => ({id, version})),
    });

  test('each refused guide has its reason, and the others are submitted', async () => {
    const emptyDraft = await clinic.createDraft({items: []});
    const staleDraft = await clinic.createDraft();
    await clinic.editGuide(staleDraft, {patientName: 'Ana Lima'});
    const foreignDraft = await (await createClinic(server)).createDraft();

    const {failures} = await submitDrafts([
      emptyDraft,
      await clinic.createDraft(),
      staleDraft,
      foreignDraft,
    ]);

    expect(failures).toMatchObject([
      {id: emptyDraft.id, error: {code: 'items_required'}},
      {id: staleDraft.id, error: {code: 'stale_version'}},
      {id: foreignDraft.id, error: {code: 'not_found'}},
    ]);
    expect((await clinic.api.get('/dashboard', OCTOBER)).billed).toBe('250.00');
  });

  test('a repeated request reports no failure', async () => {
    const drafts = [await clinic.createDraft()];
    await submitDrafts(drafts);
    expect(await submitDrafts(drafts)).toEqual({failures: []});
  });

  test('a request takes at most 50 guides', async () => {
    const guides = Array(51).fill(await clinic.createDraft());
    await expect(submitDrafts(guides)).rejects.toMatchObject({
      code: 'too_many',
    });
  });
});
