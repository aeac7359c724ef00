import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {getDateInZone, getMonthPeriod} from '../../domain/dates';
import {sumBy, toCents, toMoney} from '../../domain/money';
import {
  chooseOption,
  getCard,
  getText,
  openClinic,
  openTab,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';

const openReports = async (page, clinic) => {
  await openClinic(page, clinic);
  await openTab(page, /^(Reports|Relatórios)$/);
};

const exportCsv = async page => {
  const download = page.waitForEvent('download');
  await tapButton(page, /^Export/);
  return readFile(await (await download).path(), 'utf8');
};

/** Vitalis Saúde bills 500.00 and pays 250.00; Aurora Med bills 250.00 and rejects 80.00. */
const billTwoAgreements = async clinic => {
  const company = await clinic.api.post('/companies', {name: 'Horizonte'});
  const aurora = await clinic.api.post('/agreements', {
    payerName: 'Aurora Med',
    paymentTermDays: 30,
  });
  await clinic.createSubmittedGuide();
  await clinic.recordPayment(await clinic.createSubmittedGuide(), '250.00');
  await clinic.addRejection(
    await clinic.createSubmittedGuide({
      agreementId: aurora.id,
      companyId: company.id,
    }),
    '80.00',
  );
};

test('acceptance 11: the export has one row per agreement and the dashboard’s totals', async ({
  page,
  clinic,
}) => {
  await billTwoAgreements(clinic);
  await openClinic(page, clinic);
  await expect(page.getByTestId('figure-billed')).toContainText('750.00');
  await expect(page.getByTestId('figure-received')).toContainText('250.00');
  await expect(page.getByTestId('figure-rejected')).toContainText('80.00');
  await openTab(page, 'Reports');

  expect((await exportCsv(page)).split('\r\n')).toEqual([
    '\ufeffAgreement,Billed,Received,Rejected,Rejection rate (%)',
    'Vitalis Saúde,500.00,250.00,0.00,0.00',
    'Aurora Med,250.00,0.00,80.00,32.00',
    'Total,750.00,250.00,80.00,10.67',
  ]);
});

for (const grouping of ['Agreement', 'Procedure', 'Doctor']) {
  test(`the rows by ${grouping} add up to the dashboard over 12 months`, async ({
    page,
    sampleClinic,
  }) => {
    const today = getDateInZone(new Date(), sampleClinic.organization.timeZone);
    const {billed, received, rejected} = await sampleClinic.api.get(
      '/dashboard',
      getMonthPeriod(today, 12),
    );
    await openReports(page, sampleClinic);
    await tapButton(page, /^\w+ \d{4}$/);
    await getText(page, 'Last 12 months').click();
    await openTab(page, grouping);

    const rows = Papa.parse(await exportCsv(page), {header: true}).data.slice(
      0,
      -1,
    );
    const sumColumn = column =>
      toMoney(sumBy(rows, row => toCents(row[column])));
    expect(['Billed', 'Received', 'Rejected'].map(sumColumn)).toEqual([
      billed,
      received,
      rejected,
    ]);
  });
}

for (const [grouping, rowName, amount] of [
  ['Agreement', 'Vitalis Saúde', '500.00'],
  ['Procedure', 'Eletrocardiograma', '150.00'],
  ['Doctor', 'Helena Matos', '750.00'],
]) {
  test(`a row by ${grouping} opens the guides that make up its figure`, async ({
    page,
    clinic,
  }) => {
    await billTwoAgreements(clinic);
    await openReports(page, clinic);
    await openTab(page, grouping);
    await tapButton(getCard(page, rowName), new RegExp(`^${rowName}`));
    await expect(getText(page, `R$ ${amount} billed`)).toBeVisible();
  });
}

test('the rows follow the chosen sort key and direction', async ({
  page,
  clinic,
}) => {
  await billTwoAgreements(clinic);
  await openReports(page, clinic);
  // The list recycles its cells, so their DOM order is not their visual order.
  const getRowTop = async name => (await getCard(page, name).boundingBox()).y;
  const isAuroraFirst = async () =>
    (await getRowTop('Aurora Med')) < (await getRowTop('Vitalis Saúde'));

  await chooseOption(page, 'Sort:', 'Rejection rate');
  await expect.poll(isAuroraFirst).toBe(true);
  await tapButton(page, 'Sort ascending');
  await expect.poll(isAuroraFirst).toBe(false);
});

test('the company filter narrows the report', async ({page, clinic}) => {
  await billTwoAgreements(clinic);
  await openReports(page, clinic);
  await chooseOption(page, 'All companies', 'Horizonte');
  await expect(page.getByTestId('report-totals')).toContainText('32% rejected');
  await expect(getCard(page, 'Vitalis Saúde')).toHaveCount(0);
});

test.describe('on a Portuguese device', () => {
  test.use({locale: 'pt-BR'});

  test('the export has semicolons and decimal commas', async ({
    page,
    clinic,
  }) => {
    await billTwoAgreements(clinic);
    await openReports(page, clinic);
    expect(await exportCsv(page)).toContain(
      '\r\nAurora Med;250,00;0,00;80,00;32,00\r\n',
    );
  });
});
