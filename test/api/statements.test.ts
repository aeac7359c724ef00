import {MAX_STATEMENT_BYTES} from '../../domain/api/statements';
import {createClinic} from '../support/clinic';
import {DEFAULT_TIME, OCTOBER, setUpServer} from '../support/jestServer';
import {
  applyStatement,
  buildStatement,
  listLines,
  readFixture,
  runStatement,
  uploadStatement,
} from '../support/statements';

const server = setUpServer();
const FULL_PAYMENT = buildStatement('1001;250,00;0');

let clinic;
let guide;
beforeEach(async () => {
  clinic = await createClinic(server);
  guide = await clinic.createSubmittedGuide();
});

const postToBatch = (batch, path, body?) =>
  clinic.api.post(`/imports/${batch.id}/${path}`, body);
const listItems = async (batch, path, query?) =>
  (await clinic.api.get(`/imports/${batch.id}/${path}`, query)).items;
const getReceived = async () => (await clinic.reloadGuide(guide)).receivedTotal;

describe('the mapping', () => {
  test('is saved for the agreement’s next file', async () => {
    const columnMap = {guideNumber: 'Ref', paidAmount: 'Xa'};
    await postToBatch(
      await uploadStatement(clinic, 'Ref;Xb;Xa\n1001;1;2'),
      'run',
      {columnMap},
    );
    expect(await runStatement(clinic, 'XA,REF\n7,1001')).toMatchObject({
      columnMap,
      totals: {paid: '7.00'},
    });
  });

  test('keeps the decimal mark for a file that does not show it', async () => {
    await runStatement(clinic, FULL_PAYMENT);
    expect(
      (await runStatement(clinic, buildStatement('1001;3.000;0'))).totals.paid,
    ).toBe('3000.00');
  });

  test('can be previewed without running', async () => {
    const {id} = await uploadStatement(
      clinic,
      buildStatement('1001;1.240,555;0'),
    );
    const {content} = await clinic.api.get(`/imports/${id}/reading`, {
      guideNumber: 'Guia',
      paidAmount: 'Valor Pago',
    });
    expect(content.firstLines).toMatchObject([
      {guideNumber: '1001', paidAmount: '1240.56'},
    ]);
  });
});

test('a file over 5 MB is refused', async () => {
  await expect(
    uploadStatement(clinic, 'x'.repeat(MAX_STATEMENT_BYTES + 1)),
  ).rejects.toMatchObject({status: 413, code: 'file_too_large'});
});

describe('money is posted once', () => {
  test('when a file is uploaded again under another name', async () => {
    await applyStatement(clinic, FULL_PAYMENT);
    await expect(
      uploadStatement(clinic, FULL_PAYMENT, {fileName: 'copy.csv'}),
    ).rejects.toMatchObject({status: 409, code: 'file_already_applied'});
  });

  test('when two people apply one batch at once', async () => {
    const batch = await runStatement(clinic, FULL_PAYMENT);
    await Promise.allSettled([
      postToBatch(batch, 'apply'),
      postToBatch(batch, 'apply'),
    ]);
    expect(await getReceived()).toBe('250.00');
  });

  test.each([
    ['the same file', FULL_PAYMENT],
    ['overlapping files', `${FULL_PAYMENT}\n999;10,00;0`],
  ])('when two previews of %s are applied at once', async (_, content) => {
    const batches = [
      await runStatement(clinic, FULL_PAYMENT),
      await runStatement(clinic, content),
    ];
    await Promise.allSettled(batches.map(batch => postToBatch(batch, 'apply')));
    expect(await getReceived()).toBe('250.00');
  });

  test('when the payment was already typed in', async () => {
    await clinic.recordPayment(guide, '100.00');
    await applyStatement(
      clinic,
      buildStatement('1001;60,00;0', '1001;40,00;0'),
    );
    expect(await getReceived()).toBe('100.00');
  });

  test('when a line is confirmed as new in two overlapping previews', async () => {
    await clinic.recordPayment(guide, '50.00');
    const batches = [
      await runStatement(clinic, buildStatement('1001;50,00;0')),
      await runStatement(clinic, buildStatement('1001;50;0')),
    ];
    for (const batch of batches) {
      await postToBatch(batch, 'decisions', {
        kind: 'duplicate',
        action: 'post',
      });
    }
    await Promise.allSettled(batches.map(batch => postToBatch(batch, 'apply')));
    expect(await getReceived()).toBe('100.00');
  });
});

describe('when a guide changes after Run', () => {
  let batch;
  let error;
  beforeEach(async () => {
    const changedGuide = await clinic.createSubmittedGuide();
    batch = await runStatement(
      clinic,
      `${FULL_PAYMENT}\n1002;250,00;0\n999;10,00;0`,
    );
    await postToBatch(batch, 'decisions', {kind: 'notFound', action: 'ignore'});
    await clinic.recordPayment(changedGuide, '250.00');
    error = await postToBatch(batch, 'apply').catch(refusal => refusal);
  });

  test('Apply is refused and posts nothing', async () => {
    expect(error).toMatchObject({status: 409, code: 'batch_changed'});
    expect(await getReceived()).toBe('0.00');
  });

  test('the batch has the new result and keeps its decisions', async () => {
    expect(await listLines(clinic, batch)).toMatchObject([
      {hold: null},
      {hold: 'duplicate'},
      {hold: null, decision: {ignored: true}},
    ]);
  });

  test('a second Apply posts the new result', async () => {
    expect((await postToBatch(batch, 'apply')).balance).toMatchObject({
      posted: '250.00',
      held: '250.00',
      ignored: '10.00',
    });
  });
});

describe('Apply', () => {
  test('records who applied the batch and when', async () => {
    expect(await applyStatement(clinic, FULL_PAYMENT)).toMatchObject({
      appliedByName: 'Ana Souza',
      appliedAt: DEFAULT_TIME,
    });
  });

  test('links each entry to the batch, on the confirmed date', async () => {
    const batch = await runStatement(
      clinic,
      buildStatement('1001;170,00;80,00'),
    );
    await postToBatch(batch, 'apply', {paidOn: '2026-10-02'});
    expect(await clinic.reloadGuide(guide)).toMatchObject({
      payments: [{importBatchId: batch.id, paidOn: '2026-10-02'}],
      rejections: [{importBatchId: batch.id, rejectedOn: '2026-10-02'}],
    });
  });

  test('is refused for a discarded preview', async () => {
    const batch = await runStatement(clinic, FULL_PAYMENT);
    await postToBatch(batch, 'discard');
    await expect(postToBatch(batch, 'apply')).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('Undo', () => {
  test('frees the file', async () => {
    await postToBatch(await applyStatement(clinic, FULL_PAYMENT), 'undo');
    await applyStatement(clinic, FULL_PAYMENT);
    expect((await clinic.reloadGuide(guide)).payments).toMatchObject([
      {voidedAt: DEFAULT_TIME},
      {voidedAt: null},
    ]);
  });

  test('changes nothing and names the guide when a rejection has a dispute', async () => {
    const batch = await applyStatement(
      clinic,
      buildStatement('1001;170,00;80,00'),
    );
    await clinic.fileDispute(await clinic.reloadGuide(guide), '80.00');
    await expect(postToBatch(batch, 'undo')).rejects.toMatchObject({
      status: 409,
      params: {number: '1001'},
    });
    expect(await getReceived()).toBe('170.00');
  });

  test('passes over a payment that was already voided', async () => {
    const batch = await applyStatement(
      clinic,
      buildStatement('1001;170,00;80,00'),
    );
    const paidGuide = await clinic.reloadGuide(guide);
    await clinic.postToGuide(
      paidGuide,
      `/payments/${paidGuide.payments[0].id}/void`,
      {reason: 'Bounced'},
    );
    await postToBatch(batch, 'undo');
    expect(await clinic.reloadGuide(guide)).toMatchObject({
      openTotal: '250.00',
      payments: [{voidReason: 'Bounced'}],
    });
  });
});

describe('a batch lists', () => {
  test('its skipped rows', async () => {
    const rows = await listItems(
      await runStatement(clinic, readFixture('paged.csv')),
      'skipped-rows',
    );
    expect(rows.map(row => `${row.rowNumber} ${row.reason}`)).toEqual([
      '5 total',
      '6 title',
      '8 header',
      '13 total',
      '14 total',
    ]);
  });

  test('the due guides that it leaves out', async () => {
    const [omittedGuide, listedGuide] = await Promise.all(
      [1, 2].map(() =>
        clinic.createSubmittedGuide({submittedOn: '2026-08-01'}),
      ),
    );
    const batch = await runStatement(
      clinic,
      buildStatement(`${listedGuide.number};10,00;0`),
    );
    expect(await listItems(batch, 'omitted-guides')).toMatchObject([
      {id: omittedGuide.id, amount: '250.00'},
    ]);
  });

  test('its groups with those that need a decision first, across pages', async () => {
    await clinic.createSubmittedGuide();
    const batch = await runStatement(
      clinic,
      `${FULL_PAYMENT}\n1002;10,00;0\n555;10,00;0`,
    );
    const {items, nextCursor} = await clinic.api.get(
      `/imports/${batch.id}/groups`,
      {limit: 2},
    );
    const groups = [
      ...items,
      ...(await listItems(batch, 'groups', {cursor: nextCursor})),
    ];
    expect(groups.map(group => group.result)).toEqual([
      'notFound',
      'differs',
      'matched',
    ]);
  });

  test('the lines whose guide matches a search', async () => {
    const batch = await runStatement(clinic, `${FULL_PAYMENT}\n555;10,00;0`);
    expect(
      await listItems(batch, 'lines', {q: 'FERREIRA conceicao'}),
    ).toMatchObject([{guideNumber: '1001'}]);
  });
});

describe('the list of batches', () => {
  test('shows a company the batches that have a line of its guides', async () => {
    const company = await clinic.api.post('/companies', {name: 'Aurora Sul'});
    const batch = await applyStatement(clinic, FULL_PAYMENT);
    await runStatement(clinic, buildStatement('555;10,00;0'));
    await clinic.editGuide(await clinic.reloadGuide(guide), {
      companyId: company.id,
    });
    expect(
      (await clinic.api.get('/imports', {companyId: company.id})).items,
    ).toMatchObject([{id: batch.id}]);
  });

  test('has the dashboard’s held total, and the batches behind it', async () => {
    await applyStatement(clinic, FULL_PAYMENT);
    await runStatement(clinic, buildStatement('555;1,00;0'));
    const batch = await applyStatement(
      clinic,
      buildStatement('555;10,00;5,00'),
    );
    const held = {count: 1, amount: '15.00'};
    expect(
      (await clinic.api.get('/dashboard', OCTOBER)).attention.heldLines,
    ).toEqual(held);
    expect(await clinic.api.get('/imports', {status: 'held'})).toMatchObject({
      total: held,
      items: [{id: batch.id, held}],
    });
  });
});

describe('reasons', () => {
  const buildRejections = (...rows) =>
    ['Guia;Valor Pago;Valor Glosa;Motivo', ...rows].join('\n');

  test('with an old and a new code of one meaning count as one', async () => {
    await applyStatement(
      clinic,
      buildRejections('1001;0;10,00;1702', '1001;0;20,00;3209'),
    );
    expect(
      (await clinic.api.get('/dashboard', OCTOBER)).topReasons,
    ).toMatchObject([{reasonCode: '3209', amount: '30.00'}]);
  });

  test('with a bare unknown code take the last text seen with it', async () => {
    await clinic.addRejection(guide, '5.00', {
      reasonCode: '9901',
      reasonText: 'Lote fechado',
    });
    const batch = await runStatement(
      clinic,
      buildRejections('1001;0;10,00;9901'),
    );
    expect(await listLines(clinic, batch)).toMatchObject([
      {reasonCode: '9901', reasonText: 'Lote fechado'},
    ]);
  });
});

test.each([
  ['get', ''],
  ['get', '/reading'],
  ['get', '/lines'],
  ['get', '/groups'],
  ['get', '/skipped-rows'],
  ['get', '/omitted-guides'],
  ['post', '/refresh'],
  ['post', '/decisions'],
  ['post', '/apply'],
  ['post', '/undo'],
  ['post', '/discard'],
])(
  '%s /imports/:id%s does not reach another organization’s batch',
  async (method, path) => {
    const batch = await runStatement(clinic, FULL_PAYMENT);
    const {api} = await createClinic(server);
    await expect(
      api[method](`/imports/${batch.id}${path}`, {
        kind: 'short',
        action: 'ignore',
      }),
    ).rejects.toMatchObject({status: 404});
  },
);

test('content that is not one base64 string is refused, not truncated', async () => {
  const contentBase64 = [buildStatement('1;1,00;0', ' '), '2;2,00;0']
    .map(chunk => Buffer.from(chunk).toString('base64'))
    .join('');
  await expect(
    uploadStatement(clinic, '', {contentBase64}),
  ).rejects.toMatchObject({fields: {contentBase64: {code: 'invalid'}}});
});
