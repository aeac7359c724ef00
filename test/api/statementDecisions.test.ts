import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {
  applyStatement,
  buildStatement,
  listLines,
  runStatement,
} from '../support/statements';

const server = setUpServer();

let clinic;
let guide;
beforeEach(async () => {
  clinic = await createClinic(server);
  guide = await clinic.createSubmittedGuide({number: '204790'});
});

/** Decides the lines of `batch` at `lineIndexes`. */
const decideLines = async (batch, lineIndexes, action, fields = {}) => {
  const lines = await listLines(clinic, batch);
  return clinic.api.post(`/imports/${batch.id}/decisions`, {
    lineIds: lineIndexes.map(index => lines[index].id),
    action,
    ...fields,
  });
};

const listHolds = async batch =>
  (await listLines(clinic, batch)).map(line => line.hold);

const getFirstGroup = async batch =>
  (await clinic.api.get(`/imports/${batch.id}/groups`)).items[0];

const getEntryAmounts = async (target = guide) => {
  const {payments, rejections} = await clinic.reloadGuide(target);
  return {
    paid: payments.map(entry => entry.amount),
    rejected: rejections.map(entry => entry.amount),
  };
};

const createOtherAgreementGuide = async number => {
  const agreement = await clinic.api.post('/agreements', {
    payerName: 'Amparo',
    paymentTermDays: 30,
  });
  return clinic.createSubmittedGuide({number, agreementId: agreement.id});
};

describe.each([
  {
    timing: 'before Apply',
    startBatch: runStatement,
    finishBatch: batch => clinic.api.post(`/imports/${batch.id}/apply`),
  },
  {
    timing: 'after Apply',
    startBatch: applyStatement,
    finishBatch: batch => clinic.api.get(`/imports/${batch.id}`),
  },
])('$timing', ({startBatch, finishBatch}) => {
  const decideStatement = async (content, lineIndexes, action, fields?) =>
    finishBatch(
      await decideLines(
        await startBatch(clinic, content),
        lineIndexes,
        action,
        fields,
      ),
    );

  test('ignore moves a line from held to ignored', async () => {
    const {balance} = await decideStatement(
      buildStatement('1;10,00;0', '2;20,00;0'),
      [0],
      'ignore',
    );
    expect(balance).toMatchObject({
      posted: '0.00',
      held: '20.00',
      ignored: '10.00',
    });
  });

  test('link posts to the chosen guide', async () => {
    await decideStatement(buildStatement('1;170,00;80,00'), [0], 'link', {
      guideId: guide.id,
    });
    expect(await getEntryAmounts()).toEqual({
      paid: ['170.00'],
      rejected: ['80.00'],
    });
  });

  test('link does not pay a guide that the batch already pays in full', async () => {
    const batch = await decideStatement(
      buildStatement('204790;250,00;0', '1;100,00;0'),
      [1],
      'link',
      {guideId: guide.id},
    );
    expect((await listHolds(batch))[1]).toBe('overpaid');
  });

  test('submit submits the draft and pays it', async () => {
    const draft = await clinic.createDraft({number: '7'});
    await decideStatement(
      buildStatement('7;200,00;0', '7;50,00;0'),
      [0],
      'submit',
    );
    expect(await clinic.reloadGuide(draft)).toMatchObject({
      status: 'paid',
      submittedOn: '2026-10-15',
    });
  });

  test('postPaymentOnly leaves out a reversed amount', async () => {
    await decideStatement(
      buildStatement('204790;-250,00;0', '204790;200,00;0'),
      [0, 1],
      'postPaymentOnly',
    );
    expect(await getEntryAmounts()).toEqual({paid: ['200.00'], rejected: []});
  });

  test('postPaymentOnly leaves out a rejection over the cap', async () => {
    await decideStatement(
      buildStatement('204790;200,00;80,00'),
      [0],
      'postPaymentOnly',
    );
    expect(await getEntryAmounts()).toEqual({paid: ['200.00'], rejected: []});
  });

  test('post takes only the ticked lines of a cumulative file', async () => {
    await applyStatement(clinic, buildStatement('204790;50,00;0'));
    await decideStatement(
      buildStatement('204790;50,00;0', '204790;70,00;0'),
      [1],
      'post',
    );
    expect(await getEntryAmounts()).toEqual({
      paid: ['50.00', '70.00'],
      rejected: [],
    });
  });

  test('postNew takes the repeat visits that a cumulative file adds', async () => {
    await applyStatement(clinic, buildStatement('204790;50,00;0'));
    await decideStatement(
      buildStatement(...Array(3).fill('204790;50,00;0')),
      [0],
      'postNew',
    );
    expect((await getEntryAmounts()).paid).toEqual(['50.00', '100.00']);
  });

  test('postNew ignores lines whose sum was typed in', async () => {
    await clinic.recordPayment(guide, '100.00');
    const {balance} = await decideStatement(
      buildStatement('204790;60,00;0', '204790;40,00;0'),
      [0],
      'postNew',
    );
    expect(balance).toMatchObject({posted: '0.00', ignored: '100.00'});
  });

  test('postNew does not subtract a repeated negative line again', async () => {
    const rows = ['204790;100,00;0', '204790;-30,00;0'];
    await applyStatement(clinic, buildStatement(...rows));
    await decideStatement(
      buildStatement(...rows, '204790;40,00;0'),
      [0],
      'postNew',
    );
    expect((await getEntryAmounts()).paid).toEqual(['70.00', '40.00']);
  });

  test('postNew ignores a line that an earlier statement itemized', async () => {
    await applyStatement(
      clinic,
      buildStatement('204790;60,00;0', '204790;40,00;0'),
    );
    await decideStatement(buildStatement('204790;100,00;0'), [0], 'postNew');
    expect((await getEntryAmounts()).paid).toEqual(['100.00']);
  });

  test.each([
    ['rejection', () => clinic.addRejection(guide, '80.00')],
    ['payment', () => clinic.recordPayment(guide, '170.00')],
  ])(
    'postNew posts the other amount of a line whose %s was typed in',
    async (_, postEntry) => {
      await postEntry();
      await decideStatement(
        buildStatement('204790;170,00;80,00'),
        [0],
        'postNew',
      );
      expect(await getEntryAmounts()).toEqual({
        paid: ['170.00'],
        rejected: ['80.00'],
      });
    },
  );

  test('ignoring one part of a sum that was typed in leaves the other held', async () => {
    await clinic.recordPayment(guide, '100.00');
    const batch = await decideStatement(
      buildStatement('204790;60,00;0', '204790;40,00;0'),
      [0],
      'ignore',
    );
    expect(await listHolds(batch)).toEqual([null, 'duplicate']);
  });

  test('post on a duplicate checks the later holds', async () => {
    await clinic.recordPayment(guide, '250.00');
    const batch = await decideStatement(
      buildStatement('204790;250,00;0'),
      [0],
      'post',
    );
    expect(await listHolds(batch)).toEqual(['overpaid']);
  });

  test('post accepts an overpayment', async () => {
    await decideStatement(buildStatement('204790;300,00;0'), [0], 'post');
    expect(await getEntryAmounts()).toEqual({paid: ['300.00'], rejected: []});
  });

  test('postAsRejected turns an unclear amount into a rejection', async () => {
    await decideStatement(
      'Guia;Valor;Motivo\n204790;200,00;\n204790;50,00;1407 SEM COBERTURA',
      [1],
      'postAsRejected',
    );
    expect(await getEntryAmounts()).toEqual({
      paid: ['200.00'],
      rejected: ['50.00'],
    });
  });

  test('othersArePaid resolves items that contradict their heading in one step', async () => {
    await decideStatement(
      'Guia;Procedimento;Valor\n204790;;200,00\n;10101012;200,00\n;40101010;50,00',
      [1],
      'postAsRejected',
      {othersArePaid: true},
    );
    expect(await getEntryAmounts()).toEqual({
      paid: ['200.00'],
      rejected: ['50.00'],
    });
  });

  test('rejectRest rejects what a short payment leaves open', async () => {
    await decideStatement(buildStatement('204790;200,00;0'), [0], 'rejectRest');
    expect(await getEntryAmounts()).toEqual({
      paid: ['200.00'],
      rejected: ['50.00'],
    });
  });

  test.each([
    ['post', '204790;200,00;80,00'],
    ['post', '204790;-50,00;0'],
    ['post', '1;50,00;0'],
    ['submit', '204790;300,00;0'],
    ['rejectRest', '204790;250,00;0'],
  ])('%s is refused for the line %s', async (action, row) => {
    await expect(
      decideStatement(buildStatement(row), [0], action),
    ).rejects.toMatchObject({code: 'decision_not_applicable'});
  });
});

test('reset takes a decision back before Apply', async () => {
  const batch = await runStatement(clinic, buildStatement('1;250,00;0'));
  await decideLines(batch, [0], 'link', {guideId: guide.id});
  await decideLines(batch, [0], 'reset');
  expect(await listLines(clinic, batch)).toMatchObject([
    {hold: 'notFound', matchGuideId: null},
  ]);
});

test('Apply asks again when an accepted overpayment has grown', async () => {
  const batch = await runStatement(clinic, buildStatement('204790;300,00;0'));
  await decideLines(batch, [0], 'post');
  await clinic.recordPayment(guide, '250.00');
  await expect(
    clinic.api.post(`/imports/${batch.id}/apply`),
  ).rejects.toMatchObject({code: 'batch_changed'});
});

test('a line that repeats only its rejection is offered as new', async () => {
  await clinic.addRejection(guide, '80.00');
  const batch = await runStatement(
    clinic,
    buildStatement('204790;170,00;80,00'),
  );
  const {lines, unpostedLineIds} = await getFirstGroup(batch);
  expect(unpostedLineIds).toEqual([lines[0].id]);
});

test('a decision on a kind leaves the other kinds held', async () => {
  const batch = await runStatement(
    clinic,
    buildStatement('1;10,00;0', '204790;300,00;0', '2;10,00;0'),
  );
  await clinic.api.post(`/imports/${batch.id}/decisions`, {
    kind: 'notFound',
    action: 'ignore',
  });
  expect(await listHolds(batch)).toEqual([null, 'overpaid', null]);
});

test('a repeated decision that names its hold does not override the next one', async () => {
  await clinic.recordPayment(guide, '250.00');
  const batch = await applyStatement(clinic, buildStatement('204790;250,00;0'));
  await Promise.allSettled(
    [1, 2].map(() => decideLines(batch, [0], 'post', {kind: 'duplicate'})),
  );
  expect(await listHolds(batch)).toEqual(['overpaid']);
});

test('a draft without items cannot be submitted', async () => {
  await clinic.createDraft({number: '7', items: []});
  const batch = await runStatement(clinic, buildStatement('7;10,00;0'));
  await expect(decideLines(batch, [0], 'submit')).rejects.toMatchObject({
    code: 'items_required',
  });
});

test('a guide of another agreement cannot be linked', async () => {
  const {id: guideId} = await createOtherAgreementGuide('1');
  const batch = await runStatement(clinic, buildStatement('1;250,00;0'));
  await expect(
    decideLines(batch, [0], 'link', {guideId}),
  ).rejects.toMatchObject({code: 'guide_in_other_agreement'});
});

describe('in an applied batch', () => {
  test('a line that two people decide at once posts once', async () => {
    const batch = await applyStatement(
      clinic,
      buildStatement('204790;300,00;0'),
    );
    await Promise.allSettled([
      decideLines(batch, [0], 'post'),
      decideLines(batch, [0], 'post'),
    ]);
    expect((await getEntryAmounts()).paid).toEqual(['300.00']);
  });

  test('rejectRest leaves out what was paid since', async () => {
    const batch = await applyStatement(
      clinic,
      buildStatement('204790;200,00;0'),
    );
    await clinic.recordPayment(await clinic.reloadGuide(guide), '30.00');
    await decideLines(batch, [0], 'rejectRest');
    expect((await getEntryAmounts()).rejected).toEqual(['20.00']);
  });

  test('refresh finds a guide that was created since, and posts nothing', async () => {
    const batch = await applyStatement(clinic, buildStatement('7;250,00;0'));
    await clinic.createSubmittedGuide({number: '7'});
    await clinic.api.post(`/imports/${batch.id}/refresh`);
    expect(await getFirstGroup(batch)).toMatchObject({
      result: 'matched',
      isReleasable: true,
      guide: {receivedTotal: '0.00'},
    });
  });

  test('Undo also voids what later decisions posted', async () => {
    const batch = await applyStatement(
      clinic,
      buildStatement('204790;300,00;0'),
    );
    await decideLines(batch, [0], 'post');
    await clinic.api.post(`/imports/${batch.id}/undo`);
    expect((await clinic.reloadGuide(guide)).receivedTotal).toBe('0.00');
  });

  test('held lines keep their agreement from being deleted', async () => {
    const emptyClinic = await createClinic(server);
    await applyStatement(emptyClinic, buildStatement('1;10,00;0'));
    await expect(
      emptyClinic.api.delete(`/agreements/${emptyClinic.agreement.id}`),
    ).rejects.toMatchObject({status: 409, code: 'in_use'});
  });

  test('no line can be decided after Undo', async () => {
    const batch = await applyStatement(
      clinic,
      buildStatement('204790;300,00;0'),
    );
    await clinic.api.post(`/imports/${batch.id}/undo`);
    await expect(decideLines(batch, [0], 'post')).rejects.toMatchObject({
      code: 'batch_discarded',
    });
  });
});

describe('suggestions', () => {
  const getSuggestions = async (...rows) => {
    const batch = await runStatement(
      clinic,
      ['Guia;Paciente;Valor Pago', ...rows].join('\n'),
    );
    return (await getFirstGroup(batch)).suggestions.map(
      ({guide: {number}, reasons}) => [number, ...reasons],
    );
  };

  test.each([
    ['swappedDigits', '204970;Ana Lima;1,00'],
    ['oneDigitOff', '204798;Ana Lima;1,00'],
    ['oneDigitOff', '20490;Ana Lima;1,00'],
    ['samePatient', '5;CONCEICAO FERREIRA;1,00'],
    ['sameAmount', '5;Ana Lima;250,00'],
  ])('give the reason %s for %s', async (reason, row) => {
    expect(await getSuggestions(row)).toEqual([['204790', reason]]);
  });

  test('find the number under another agreement', async () => {
    await createOtherAgreementGuide('5');
    expect(await getSuggestions('5;Ana Lima;1,00')).toEqual([
      ['5', 'otherAgreement'],
    ]);
  });

  test('drop weak candidates beside a strong one', async () => {
    await clinic.createSubmittedGuide({
      number: '204791',
      patientName: 'Ana Lima',
    });
    expect(await getSuggestions('204799;Ana Lima;250,00')).toEqual([
      ['204791', 'samePatient', 'sameAmount', 'oneDigitOff'],
    ]);
  });

  test('leave out a guide that the statement already pays', async () => {
    expect(
      await getSuggestions(
        '204970;Conceição Ferreira;250,00',
        '204790;Conceição Ferreira;250,00',
      ),
    ).toEqual([]);
  });

  test('leave out the guides of other organizations', async () => {
    await (
      await createClinic(server)
    ).createSubmittedGuide({number: '5', patientName: 'Ana Lima'});
    expect(await getSuggestions('5;Ana Lima;1,00')).toEqual([]);
  });
});
