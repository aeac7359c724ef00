import {randomUUID} from 'node:crypto';
import {createClinic, DEFAULT_ITEMS} from '../support/clinic';
import {setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
beforeEach(async () => {
  clinic = await createClinic(server);
});

const buildItems = fields => [{...DEFAULT_ITEMS[0], ...fields}];
const createOtherAgreement = () =>
  clinic.api.post('/agreements', {payerName: 'Sanare', paymentTermDays: 60});

describe('creating a guide', () => {
  test('returns a draft with computed totals', async () => {
    expect(await clinic.createDraft()).toMatchObject({
      status: 'draft',
      version: 1,
      billedTotal: '250.00',
      items: [{total: '200.00'}, {total: '50.00'}],
    });
  });

  test.each([
    ['number', 'required', {number: ' '}],
    ['serviceDate', 'future_date', {serviceDate: '2026-10-16'}],
    ['serviceDate', 'invalid_date', {serviceDate: '2026-02-30'}],
    ['doctorId', 'unknown_reference', {doctorId: randomUUID()}],
    ['items.0.quantity', 'out_of_range', {items: buildItems({quantity: 0})}],
    ['items.0.quantity', 'out_of_range', {items: buildItems({quantity: 1000})}],
    [
      'items.0.unitPrice',
      'negative_amount',
      {items: buildItems({unitPrice: '-1.00'})},
    ],
    [
      'items.0.unitPrice',
      'invalid_amount',
      {items: buildItems({unitPrice: '1.005'})},
    ],
    [
      'items',
      'amount_too_large',
      {items: buildItems({unitPrice: '9999999999.99'})},
    ],
  ])('reports %s as %s', async (path, code, fields) => {
    await expect(clinic.createDraft(fields)).rejects.toMatchObject({
      status: 422,
      fields: {[path]: {code}},
    });
  });

  test('refuses a number that the agreement already has', async () => {
    await clinic.createDraft({number: '7'});
    await expect(clinic.createDraft({number: '7'})).rejects.toMatchObject({
      fields: {number: {code: 'number_taken'}},
    });
  });

  test('accepts the same number under another agreement', async () => {
    await clinic.createDraft({number: '7'});
    expect(
      await clinic.createDraft({
        number: '7',
        agreementId: (await createOtherAgreement()).id,
      }),
    ).toMatchObject({number: '7'});
  });

  test('is idempotent by id', async () => {
    const fields = {id: randomUUID(), number: '7'};
    const guide = await clinic.createDraft(fields);
    expect(await clinic.createDraft(fields)).toEqual(guide);
  });

  test('defaults the company to the doctor’s', async () => {
    const company = await clinic.api.post('/companies', {name: 'Horizonte'});
    await clinic.api.patch(`/doctors/${clinic.doctor.id}`, {
      companyId: company.id,
    });
    expect((await clinic.createDraft()).companyId).toBe(company.id);
  });
});

describe('submitting a guide', () => {
  test('sets the due date from the payment term', async () => {
    expect(await clinic.createSubmittedGuide()).toMatchObject({
      status: 'submitted',
      dueDate: '2026-11-14',
    });
  });

  test('uses the organization’s time zone for today', async () => {
    server.setTime('2026-11-01T01:00:00.000Z');
    const lateClinic = await createClinic(server);
    expect((await lateClinic.createSubmittedGuide()).submittedOn).toBe(
      '2026-10-31',
    );
  });

  test.each([
    ['items_required', {items: []}],
    ['future_date', {submittedOn: '2026-10-16'}],
    [
      'before_service_date',
      {serviceDate: '2026-10-02', submittedOn: '2026-10-01'},
    ],
  ])('fails with %s', async (code, fields) => {
    await expect(clinic.createSubmittedGuide(fields)).rejects.toMatchObject({
      status: 422,
      code,
    });
  });

  test('keeps the due date when the payment term changes later', async () => {
    const guide = await clinic.createSubmittedGuide();
    await clinic.api.patch(`/agreements/${clinic.agreement.id}`, {
      paymentTermDays: 90,
    });
    expect((await clinic.editGuide(guide, {patientName: 'Ana'})).dueDate).toBe(
      guide.dueDate,
    );
  });
});

describe('editing a guide', () => {
  test('refuses a stale version', async () => {
    const guide = await clinic.createDraft();
    await clinic.editGuide(guide, {patientName: 'First'});
    await expect(
      clinic.editGuide(guide, {patientName: 'Second'}),
    ).rejects.toMatchObject({
      status: 409,
      message: 'Changed by another user — reload',
    });
  });

  test('keeps the ids of reordered items', async () => {
    const guide = await clinic.createDraft();
    const items = [...guide.items].reverse();
    expect((await clinic.editGuide(guide, {items})).items).toEqual(items);
  });

  test('takes the new agreement’s payment term', async () => {
    const guide = await clinic.createSubmittedGuide();
    expect(
      (
        await clinic.editGuide(guide, {
          agreementId: (await createOtherAgreement()).id,
        })
      ).dueDate,
    ).toBe('2026-12-14');
  });

  test('cannot change the agreement once money is posted', async () => {
    const guide = await clinic.recordPayment(
      await clinic.createSubmittedGuide(),
      '10.00',
    );
    await expect(
      clinic.editGuide(guide, {agreementId: (await createOtherAgreement()).id}),
    ).rejects.toMatchObject({code: 'agreement_fixed'});
  });

  test('cannot lower the total below the posted money', async () => {
    const guide = await clinic.recordPayment(
      await clinic.createSubmittedGuide(),
      '200.00',
    );
    const items = [{...guide.items[0], quantity: 1}, guide.items[1]];
    await expect(clinic.editGuide(guide, {items})).rejects.toMatchObject({
      code: 'billed_below_posted',
    });
  });

  test('cannot lower an item below its rejected amount', async () => {
    const submitted = await clinic.createSubmittedGuide();
    const guide = await clinic.addRejection(submitted, '40.00', {
      guideItemId: submitted.items[1].id,
    });
    const items = [guide.items[0], {...guide.items[1], unitPrice: '39.99'}];
    await expect(clinic.editGuide(guide, {items})).rejects.toMatchObject({
      code: 'item_below_rejected',
    });
  });

  test('cannot remove an item that carries money', async () => {
    const guide = await clinic.recordPayment(
      await clinic.createSubmittedGuide(),
      '10.00',
    );
    await expect(
      clinic.editGuide(guide, {items: [guide.items[0]]}),
    ).rejects.toMatchObject({code: 'item_has_money'});
  });

  test('can correct the patient of an overpaid guide', async () => {
    const guide = await clinic.recordPayment(
      await clinic.createSubmittedGuide(),
      '300.00',
      {allowOverpayment: true},
    );
    expect(
      (await clinic.editGuide(guide, {patientName: 'Ana'})).patientName,
    ).toBe('Ana');
  });
});

describe('returning a guide to draft', () => {
  test('clears its submission and due dates', async () => {
    const guide = await clinic.createSubmittedGuide();
    expect(
      await clinic.postToGuide(guide, `/guides/${guide.id}/unsubmit`),
    ).toMatchObject({status: 'draft', submittedAt: null, dueDate: null});
  });

  test('is refused while money is posted', async () => {
    const guide = await clinic.addRejection(
      await clinic.createSubmittedGuide(),
      '1.00',
    );
    await expect(
      clinic.postToGuide(guide, `/guides/${guide.id}/unsubmit`),
    ).rejects.toMatchObject({code: 'guide_has_money'});
  });
});

describe('deleting a guide', () => {
  test('removes a draft', async () => {
    const guide = await clinic.createDraft();
    await clinic.api.delete(`/guides/${guide.id}`, {version: guide.version});
    await expect(clinic.reloadGuide(guide)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('is refused after submission', async () => {
    const {id, version} = await clinic.createSubmittedGuide();
    await expect(
      clinic.api.delete(`/guides/${id}`, {version}),
    ).rejects.toMatchObject({status: 409, code: 'guide_not_draft'});
  });
});

test('a zero-width space does not make a guide number unique', async () => {
  await clinic.createDraft({number: '5001'});
  await expect(
    clinic.createDraft({number: '\u200b5001'}),
  ).rejects.toMatchObject({code: 'number_taken'});
});
