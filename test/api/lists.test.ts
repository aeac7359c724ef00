import {createClinic} from '../support/clinic';
import {OCTOBER, setUpServer} from '../support/jestServer';
import {runStatement} from '../support/statements';

const server = setUpServer();
let clinic;
beforeEach(async () => {
  clinic = await createClinic(server);
});

const listGuideNumbers = async query =>
  (await clinic.api.get('/guides', query)).items.map(guide => guide.number);

describe('guide search', () => {
  let guide;
  beforeEach(async () => {
    const doctor = await clinic.api.post('/doctors', {
      name: 'Sérgio Nakamura',
      registryNumber: '2',
    });
    guide = await clinic.createDraft({
      number: '204790',
      patientName: 'Conceição Lima Ferreira',
    });
    await clinic.createDraft({
      number: '88213',
      patientName: 'João "Jota" 100%',
      doctorId: doctor.id,
    });
  });

  test.each([
    ['conceicao', ['204790']],
    ['FERREIRA conceição', ['204790']],
    ['4790', ['204790']],
    ['88', ['88213']],
    ['sergio', ['88213']],
    ['"jota"', ['88213']],
    ['%', ['88213']],
    ['lima OR joao', []],
  ])('%s finds %j', async (q, expected) => {
    expect(await listGuideNumbers({q})).toEqual(expected);
  });

  test('follows an edit of the patient’s name', async () => {
    await clinic.editGuide(guide, {patientName: 'Marina Lopes'});
    expect(await listGuideNumbers({q: 'marina'})).toEqual(['204790']);
  });
});

test('dates filter guides by service date', async () => {
  await clinic.createDraft({number: '1', serviceDate: '2026-09-30'});
  await clinic.createDraft({number: '2', serviceDate: '2026-10-01'});
  expect(await listGuideNumbers(OCTOBER)).toEqual(['2']);
});

test('a deleted draft leaves the list total', async () => {
  const {id, version} = await clinic.createDraft();
  await clinic.createDraft();
  await clinic.api.delete(`/guides/${id}`, {version});
  expect((await clinic.api.get('/guides')).total).toEqual({
    count: 1,
    amount: '250.00',
  });
});

test('a malformed cursor is refused', async () => {
  await expect(clinic.api.get('/guides', {cursor: 'x'})).rejects.toMatchObject({
    status: 422,
  });
});

describe('the rejection list', () => {
  const listDeadlines = async () =>
    (await clinic.api.get('/rejections')).items.map(
      rejection => rejection.disputeDeadline,
    );

  test('puts upcoming deadlines first, and missed ones after them', async () => {
    for (const rejectedOn of [
      '2026-08-01',
      '2026-10-10',
      '2026-09-01',
      '2026-09-15',
    ]) {
      await clinic.addRejection(await clinic.createSubmittedGuide(), '10.00', {
        rejectedOn,
      });
    }
    expect(await listDeadlines()).toEqual([
      '2026-10-15',
      '2026-11-09',
      '2026-10-01',
      '2026-08-31',
    ]);
  });

  test('follows a change of the agreement’s dispute term', async () => {
    await clinic.addRejection(await clinic.createSubmittedGuide(), '10.00');
    await clinic.api.patch(`/agreements/${clinic.agreement.id}`, {
      disputeTermDays: 60,
    });
    expect(await listDeadlines()).toEqual(['2026-12-14']);
  });
});

test('a rejection with only a code shows the last text seen with that code', async () => {
  await clinic.addRejection(await clinic.createSubmittedGuide(), '10.00', {
    reasonCode: '9911',
    reasonText: 'Fora do pacote',
  });
  const guide = await clinic.createSubmittedGuide({number: '7'});
  const batch = await runStatement(
    clinic,
    'Guide,Paid,Rejected,Reason code\n7,230.00,20.00,9911',
  );
  await clinic.api.post(`/imports/${batch.id}/apply`);
  expect((await clinic.reloadGuide(guide)).rejections).toMatchObject([
    {reasonText: 'Fora do pacote'},
  ]);
});
