import Papa from 'papaparse';
import {formatReportCsv} from '../../src/screens/reports/reportCsv';
import {sortRows, toReportRow} from '../../src/screens/reports/reportRows';
import {createI18n} from '../../src/shared/i18n';
import {createNumberFormatters} from '../../src/shared/utils/numberFormat';

const FIGURES = {
  billed: '12345678.90',
  received: '170.00',
  rejected: '569135.80',
  rejectionRate: 4.61,
};

const buildAgreementRow = (payerName, figures = {}) =>
  toReportRow({agreementId: payerName, payerName, ...FIGURES, ...figures});

const formatCsv = (row, {language = 'en', grouping = 'agreement'} = {}) =>
  formatReportCsv(
    {rows: [row], totals: row.figures},
    {
      grouping,
      decimalMark: createNumberFormatters(language, 'BRL').decimalMark,
      t: createI18n(language).t,
    },
  );

const parseFirstRow = csv => Papa.parse(csv, {delimiter: ','}).data[1];

describe('the report CSV', () => {
  test('has commas and decimal points in English', () => {
    expect(formatCsv(buildAgreementRow('Saúde, S.A.')).split('\r\n')).toEqual([
      '\ufeffAgreement,Billed,Received,Rejected,Rejection rate (%)',
      '"Saúde, S.A.",12345678.90,170.00,569135.80,4.61',
      'Total,12345678.90,170.00,569135.80,4.61',
    ]);
  });

  test('has semicolons and decimal commas in Portuguese', () => {
    const csv = formatCsv(buildAgreementRow('Saúde, S.A.'), {
      language: 'pt-BR',
    });
    expect(csv.split('\r\n')).toEqual([
      '\ufeffConvênio;Faturado;Recebido;Glosado;Taxa de glosa (%)',
      'Saúde, S.A.;12345678,90;170,00;569135,80;4,61',
      'Total;12345678,90;170,00;569135,80;4,61',
    ]);
  });

  test.each(['=1+1', '+Saúde', '-Vida', '@Med', '=1+1\nPlano'])(
    'marks the name %j as text',
    name => {
      expect(parseFirstRow(formatCsv(buildAgreementRow(name)))[0]).toBe(
        `'${name}`,
      );
    },
  );

  test('has an empty rate when nothing was billed', () => {
    const row = buildAgreementRow('Vitalis', {rejectionRate: null});
    expect(parseFirstRow(formatCsv(row)).at(-1)).toBe('');
  });

  test('has separate columns for a procedure’s code and description', () => {
    const row = toReportRow({
      procedureCode: '10101012',
      description: 'Consulta',
      ...FIGURES,
    });
    const {data} = Papa.parse(formatCsv(row, {grouping: 'procedure'}));
    expect(data.map(cells => cells.slice(0, 3))).toEqual([
      ['Code', 'Procedure', 'Billed'],
      ['10101012', 'Consulta', '12345678.90'],
      ['', 'Total', '12345678.90'],
    ]);
  });
});

describe('sorting', () => {
  const rows = [
    buildAgreementRow('Zelo', {billed: '900.00', rejectionRate: 0}),
    buildAgreementRow('Ágape', {billed: '0.00', rejectionRate: null}),
    buildAgreementRow('bem', {billed: '1000.00', rejectionRate: 10}),
  ];

  test.each([
    ['billed', true, ['bem', 'Zelo', 'Ágape']],
    ['billed', false, ['Ágape', 'Zelo', 'bem']],
    ['rejectionRate', true, ['bem', 'Zelo', 'Ágape']],
    ['name', false, ['Ágape', 'bem', 'Zelo']],
    ['received', true, ['Ágape', 'bem', 'Zelo']],
  ])('by %s with isDescending %s', (key, isDescending, expectedNames) => {
    expect(sortRows(rows, {key, isDescending}).map(row => row.name)).toEqual(
      expectedNames,
    );
  });
});
