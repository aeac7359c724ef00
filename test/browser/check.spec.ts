import {
  applyStatement,
  buildStatement,
  createSampleGuides,
  getFixturePath,
  readFixture,
  runStatement,
} from '../support/statements';
import {
  chooseFile,
  chooseOption,
  getButton,
  getCard,
  getField,
  getText,
  openClinic,
  openTab,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';

const uploadFile = async (page, file) => {
  await openTab(page, 'Check');
  await tapButton(page, 'Check a statement');
  await chooseOption(page, 'Agreement', 'Vitalis Saúde');
  await chooseFile(page, 'Choose CSV file', file);
};

/** Opens the app on the batch that was created through the API. */
const openBatch = async (page, clinic) => {
  await openClinic(page, clinic);
  await openTab(page, 'Check');
  await tapButton(page, /statement.csv/);
};

const createFile = (name, content) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

const confirmDialog = (page, label) =>
  tapButton(page.getByRole('alertdialog'), label);

const applyBatch = async page => {
  await tapButton(page, 'Apply');
  await confirmDialog(page, 'Apply');
  await expect(getText(page, 'Applied by')).toBeVisible();
  await tapButton(page, 'Back');
};

const getGroup = (page, number) =>
  page.getByRole('group', {name: new RegExp(`^(Guide )?${number}\\b`)});

/** Taps a decision on a preview's lines and waits until it shows. */
const decideGroup = async (page, number, label, sheetLabel?) => {
  await tapButton(getGroup(page, number), label);
  if (sheetLabel) {
    await tapButton(page.getByRole('dialog'), sheetLabel);
  }
  await expect(
    getButton(getGroup(page, number), 'Undo decision'),
  ).toBeVisible();
};

test('acceptance 8: a statement is matched and applied once', async ({
  page,
  clinic,
}) => {
  const guides = await Promise.all(
    ['1', '2', '3'].map(number => clinic.createSubmittedGuide({number})),
  );
  const file = createFile(
    'october.csv',
    'Guide,Paid,Rejected\n1,250.00,0\n2,0,20.00\n99,10.00,0\n',
  );
  await openClinic(page, clinic);
  await uploadFile(page, file);
  await tapButton(page, 'Run');
  await expect(getButton(page, /^Matched 1/)).toBeVisible();
  await expect(getButton(page, /^Rejected 1/)).toBeVisible();
  await expect(getButton(page, /^Not found 1/)).toBeVisible();

  await applyBatch(page);
  await uploadFile(page, file);

  await expect(getText(page, /already applied/)).toBeVisible();
  expect(await Promise.all(guides.map(clinic.reloadGuide))).toMatchObject([
    {payments: [{amount: '250.00'}], rejections: []},
    {payments: [], rejections: [{amount: '20.00'}]},
    {payments: [], rejections: []},
  ]);
});

test('a Brazilian Excel export is reconciled after choosing its encoding', async ({
  page,
  clinic,
}) => {
  await createSampleGuides(clinic);
  await openClinic(page, clinic);
  await uploadFile(page, getFixturePath('excel-brazil.csv'));
  await tapButton(page, 'Read as Windows-1252');
  await tapButton(page, 'Run');
  await applyBatch(page);

  await openTab(page, 'Dashboard');
  await expect(page.getByTestId('figure-received')).toContainText(
    'R$ 1,690.56',
  );
});

test('three months of one payer are closed, through every kind of hold', async ({
  page,
  clinic,
}) => {
  const guides = await Promise.all([
    ...['7110', '7220', '7330', '7449', '7550', '7660', '7770'].map(number =>
      clinic.createSubmittedGuide({number}),
    ),
    clinic.createDraft({number: '7880'}),
  ]);
  await openClinic(page, clinic);

  await test.step('August has a mistyped number and a draft', async () => {
    await uploadFile(
      page,
      createFile(
        'august.csv',
        buildStatement(
          '7110;250,00;0',
          '7220;100,00;80,00',
          '7330;50,00;0',
          '7494;250,00;0',
          '7880;250,00;0',
        ),
      ),
    );
    await tapButton(page, 'Run');
    await expect(
      getText(page, 'Same amount, two digits swapped'),
    ).toBeVisible();
    await tapButton(page, 'Link 7449');
    await expect(getText(page, 'Linked from 7494')).toBeVisible();
    await decideGroup(page, '7880', 'Submit and apply');
    await applyBatch(page);
  });

  await test.step('September needs no mapping, and repeats and reverses lines', async () => {
    await uploadFile(
      page,
      createFile(
        'september.csv',
        buildStatement(
          '7110;(30,00);0',
          '7220;70,00;79,00',
          '7330;50,00;0',
          '7330;200,00;0',
          '7550;260,00;0',
          '7770;200,00;0',
        ),
      ),
    );
    await decideGroup(page, '7110', 'Ignore');
    await decideGroup(page, '7220', 'Post the payment only');
    await decideGroup(page, '7330', 'Choose what is new', 'Post 1 line');
    await decideGroup(page, '7770', 'Mark R$ 50.00 as rejected');
    await applyBatch(page);
  });

  await test.step('its overpayment is decided after Apply', async () => {
    await expect(page.getByTestId('held-total')).toContainText('R$ 260.00');
    await tapButton(page, /september.csv 1 held/);
    await tapButton(getGroup(page, '7550'), 'Apply anyway');
    await expect(getCard(page, 'Balance')).toContainText(
      'PostedR$ 730.00HeldR$ 0.00IgnoredR$ 20.00Paid in the fileR$ 750.00',
    );
    await tapButton(page, 'Back');
  });

  await test.step('October drops the rejected column', async () => {
    await uploadFile(
      page,
      createFile(
        'october.csv',
        'Guia;Valor Pago;Motivo\n7660;200,00;\n7660;50,00;1705',
      ),
    );
    await expect(getText(page, 'Column Valor Glosa not found')).toBeVisible();
    await tapButton(page, 'Find the columns again');
    await tapButton(page, 'Run');
    await expect(getText(page, 'Billed above the agreed price')).toBeVisible();
    await decideGroup(
      page,
      '7660',
      'Choose what was rejected',
      'Post 1 line as rejected',
    );
    await applyBatch(page);
  });

  const closedGuides = await Promise.all(guides.map(clinic.reloadGuide));
  expect(
    closedGuides.map(guide => [
      guide.number,
      guide.receivedTotal,
      guide.rejectedTotal,
    ]),
  ).toEqual([
    ['7110', '250.00', '0.00'],
    ['7220', '170.00', '80.00'],
    ['7330', '250.00', '0.00'],
    ['7449', '250.00', '0.00'],
    ['7550', '260.00', '0.00'],
    ['7660', '200.00', '50.00'],
    ['7770', '200.00', '50.00'],
    ['7880', '250.00', '0.00'],
  ]);
});

test('a saved mapping with the wrong encoding names the lost column and offers the others', async ({
  page,
  clinic,
}) => {
  await runStatement(
    clinic,
    readFixture('excel-brazil.csv').toString('latin1'),
  );
  await openClinic(page, clinic);
  await uploadFile(page, getFixturePath('excel-brazil.csv'));
  await expect(
    getText(page, /^Column Nº Guia Prestador not found.*encoding/),
  ).toBeVisible();

  await tapButton(page, 'Read as Windows-1252');
  await expect(getButton(page, /^Not found 7/)).toBeVisible();
});

test('a rejected column that the saved mapping lacks is offered', async ({
  page,
  clinic,
}) => {
  await runStatement(clinic, 'Guia;Valor Pago\n1;10,00');
  await openClinic(page, clinic);
  await uploadFile(
    page,
    createFile('next.csv', buildStatement('2;10,00;5,00')),
  );
  await tapButton(page, 'Use it');
  await expect(getCard(page, 'First 5 rows, as read')).toContainText(
    'rejects R$ 5.00',
  );
});

test('an ambiguous amount is read after the user chooses the decimal mark', async ({
  page,
  clinic,
}) => {
  await openClinic(page, clinic);
  await uploadFile(page, getFixturePath('ambiguous-amount.csv'));
  await tapButton(page, 'Comma: 1.234,56');
  await expect(getCard(page, 'First 5 rows, as read')).toContainText(
    '2048103,000.00',
  );
});

test('a guide created from held lines takes their payment', async ({
  page,
  clinic,
}) => {
  await applyStatement(
    clinic,
    'Guia;Paciente;Procedimento;Valor Pago\n5001;Tiago Moreira;10101012;96,50',
  );
  await openBatch(page, clinic);
  await tapButton(page, 'Create guide');
  await expect(getField(page, 'Patient name')).toHaveValue('Tiago Moreira');
  await chooseOption(page, 'Doctor', clinic.doctor.name);
  await tapButton(page, 'Submit');
  await expect(getButton(page, 'Record payment')).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, 'Post');
  await expect(getText(page, 'Every line matches')).toBeVisible();
  expect((await clinic.api.get('/guides')).items).toMatchObject([
    {number: '5001', source: 'import', status: 'paid', receivedTotal: '96.50'},
  ]);
});

test('a guide created from a line without a procedure names the missing field', async ({
  page,
  clinic,
}) => {
  await applyStatement(clinic, buildStatement('5001;96,50;0'));
  await openBatch(page, clinic);
  await tapButton(page, 'Create guide');
  await tapButton(page, 'Submit');

  await expect(getText(page, 'Procedure code: Required')).toBeVisible();
});

test('a line is linked to a guide found by search', async ({page, clinic}) => {
  const guide = await clinic.createSubmittedGuide({
    patientName: 'Otávio Nunes',
  });
  await applyStatement(clinic, buildStatement('55;90,00;0'));
  await openBatch(page, clinic);
  await tapButton(page, 'Find guide');
  await getField(page, 'Search patient or number').fill('otavio');
  await tapButton(page, /^Otávio Nunes/);

  await expect(getText(page, 'Linked from 55')).toBeVisible();
  expect((await clinic.reloadGuide(guide)).receivedTotal).toBe('90.00');
});

test('all lines of a kind are decided at once', async ({page, clinic}) => {
  await applyStatement(clinic, buildStatement('55;90,00;0', '66;10,00;0'));
  await openBatch(page, clinic);
  await tapButton(page, /^Guide not found 2 lines/);
  await tapButton(page, 'Ignore all');
  await confirmDialog(page, 'Confirm');

  await expect(getCard(page, 'Balance')).toContainText('IgnoredR$ 100.00');
});

test('Apply shows the new result of a guide that changed', async ({
  page,
  clinic,
}) => {
  const guide = await clinic.createSubmittedGuide({number: '1'});
  await runStatement(clinic, buildStatement('1;250,00;0'));
  await openBatch(page, clinic);
  await clinic.recordPayment(guide, '250.00');
  await tapButton(page, 'Apply');
  await confirmDialog(page, 'Apply');

  await expect(getText(page, /Nothing was applied/)).toBeVisible();
  await expect(getGroup(page, '1')).toContainText('already has this amount');
});

test('Undo takes an applied statement back', async ({page, clinic}) => {
  const guide = await clinic.createSubmittedGuide({number: '1'});
  await applyStatement(clinic, buildStatement('1;170,00;80,00'));
  await openBatch(page, clinic);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Undo statement');
  await confirmDialog(page, 'Undo');

  await expect(getText(page, 'Undone by')).toBeVisible();
  expect(await clinic.reloadGuide(guide)).toMatchObject({
    status: 'submitted',
    openTotal: '250.00',
  });
});

test('Check says that it needs a connection', async ({page, clinic}) => {
  await openClinic(page, clinic);
  await openTab(page, 'Check');
  await tapButton(page, 'Check a statement');
  await page.context().setOffline(true);

  await expect(getText(page, 'Check needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Choose CSV file')).toBeDisabled();
});
