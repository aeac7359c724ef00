import {createSampleGuides, getFixturePath} from '../support/statements';
import {
  chooseFile,
  chooseOption,
  getButton,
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

const applyBatch = async page => {
  await tapButton(page, 'Apply');
  await tapButton(page.getByRole('alertdialog'), 'Apply');
  await expect(getText(page, 'Statement applied')).toBeVisible();
  await tapButton(page, 'Back');
};

test('acceptance 8: a statement is matched and applied once', async ({
  page,
  clinic,
}) => {
  const guides = await Promise.all(
    ['1', '2', '3'].map(number => clinic.createSubmittedGuide({number})),
  );
  const file = {
    name: 'october.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Guide,Paid,Rejected\n1,250.00,0\n2,0,20.00\n99,10.00,0\n',
    ),
  };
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
