import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {ENCODINGS} from '../../domain/api/statements';
import {sumBy, toMoney} from '../../domain/money';
import {readTable} from '../../server/src/statements/reader/table';
import {getRefusal, readAmounts, readContent} from '../support/statementReader';
import {
  buildStatement,
  readFixture,
  STATEMENT_SAMPLES,
} from '../support/statements';

const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(';', ',', '\t', '|', '#'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  encoding: fc.constantFrom(...ENCODINGS),
  caseMethod: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  columnRanks: fc.array(fc.nat(), {minLength: 20, maxLength: 20}),
});

/** Saves `rows` as a spreadsheet would in `dialect`, with the columns reordered. */
const saveRows = (rows, {encoding, caseMethod, columnRanks, ...csvOptions}) => {
  const columnCount = Math.max(...rows.map(row => row.length));
  const columnIndexes = [...Array(columnCount).keys()].sort(
    (a, b) => columnRanks[a] - columnRanks[b],
  );
  const cells = rows.map(row =>
    columnIndexes.map(index => (row[index] ?? '')[caseMethod]()),
  );
  return iconv.encode(Papa.unparse(cells, csvOptions), encoding);
};

test.each<any>(STATEMENT_SAMPLES.cases.filter(sample => sample.lines))(
  '$file gives the same lines however it is saved',
  ({file, encoding, columnMap: {decimalMark}}) => {
    const readLines = (content, contentEncoding) =>
      readContent(content, {encoding: contentEncoding, decimalMark}).lines.map(
        line => [
          line.guideNumber,
          line.procedureCode,
          line.paidAmount,
          line.rejectedAmount,
          line.reasonCode,
          line.paidOn,
          line.unclear,
        ],
      );
    const {titleRows, header, rows} = readTable(readFixture(file), {encoding});
    const cells = [...titleRows, header, ...rows].map(row => row.cells);
    const expected = readLines(readFixture(file), encoding);
    fc.assert(
      fc.property(dialectArbitrary, dialect => {
        expect(readLines(saveRows(cells, dialect), dialect.encoding)).toEqual(
          expected,
        );
      }),
    );
  },
);

describe('a random statement in a random layout', () => {
  const lineArbitrary = fc.tuple(
    fc.integer({min: 1, max: 999_999_999}).map(String),
    fc.oneof(fc.integer({min: -50_000, max: 50_000}), fc.nat(2_000_000_000)),
    fc.oneof(fc.constant(0), fc.nat(500_000)),
  );
  const layoutArbitrary = fc.record({
    header: fc.constantFrom(
      [
        'Nº Guia',
        'Valor Liberado',
        'Valor Glosa',
        'Valor Informado',
        'Beneficiário',
      ],
      ['NUM_GUIA_PRESTADOR', 'VL_PAGO', 'VL_GLOSADO', 'VL_APRESENTADO', 'NOME'],
      ['Claim No', 'Paid', 'Denied', 'Billed', 'Patient'],
      [
        'numeroGuia',
        'valorPagoGuia',
        'valorGlosaGuia',
        'valorProcessado',
        'nomeBeneficiario',
      ],
    ),
    marks: fc.constantFrom(
      [',', '.'],
      [',', ''],
      [',', '\u00a0'],
      ['.', ','],
      ['.', ''],
    ),
    currencyTemplate: fc.constantFrom('@', 'R$ @', '$@', '@ €', ' @ '),
    negativeTemplate: fc.constantFrom('-@', '@-', '(@)'),
    zero: fc.constantFrom('0', '', '-'),
    rejectionSign: fc.constantFrom(1, -1),
    titleRowCount: fc.nat(29),
    pageSize: fc.integer({min: 1, max: 20}),
    totalLabel: fc.constantFrom('Total', 'Subtotal', ''),
  });

  const formatAmount = (
    cents,
    {marks: [decimalMark, groupMark], currencyTemplate, negativeTemplate, zero},
  ) => {
    if (cents === 0) {
      return zero;
    }
    const [units, fraction] = toMoney(Math.abs(cents)).split('.');
    const text = currencyTemplate
      .split('@')
      .join(
        units.replace(/\B(?=(\d{3})+$)/g, groupMark) + decimalMark + fraction,
      );
    return cents < 0 ? negativeTemplate.split('@').join(text) : text;
  };

  const layOutLines = (lines, layout) => {
    const formatAmounts = (paid, rejected) =>
      [paid, rejected * layout.rejectionSign, paid + rejected].map(cents =>
        formatAmount(cents, layout),
      );
    const rows = Array(layout.titleRowCount).fill([
      'Demonstrativo de pagamento, guias de 09/2026',
    ]);
    for (let start = 0; start < lines.length; start += layout.pageSize) {
      const page = lines.slice(start, start + layout.pageSize);
      rows.push(
        layout.header,
        ...page.map(([number, paid, rejected]) => [
          number,
          ...formatAmounts(paid, rejected),
          'Araújo, João',
        ]),
        [
          layout.totalLabel,
          ...formatAmounts(
            sumBy(page, line => line[1]),
            sumBy(page, line => line[2]),
          ),
        ],
        [],
      );
    }
    return rows;
  };

  test('reads back the same cents', () => {
    fc.assert(
      fc.property(
        fc.array(lineArbitrary, {minLength: 1, maxLength: 30}),
        layoutArbitrary,
        dialectArbitrary,
        (lines, layout, dialect) => {
          expect(
            readAmounts(saveRows(layOutLines(lines, layout), dialect), {
              encoding: dialect.encoding,
            }),
          ).toEqual(lines);
        },
      ),
      {numRuns: 500},
    );
  });
});

describe('random bytes', () => {
  const columnMap = {guideNumber: 'Guia', paidAmount: 'Valor Pago'};

  test('are refused with a message', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({maxLength: 2000, size: 'max'}),
        fc.constantFrom(...ENCODINGS),
        (bytes, encoding) => {
          expect(getRefusal(bytes, {...columnMap, encoding})).toBeDefined();
        },
      ),
    );
  });

  test('inserted into a statement never crash the reader', () => {
    const content = readFixture('paged.csv').toString();
    const noiseArbitrary = fc.string({
      unit: fc.constantFrom(...'";,\n\r\t#|0.-(é '),
    });
    fc.assert(
      fc.property(fc.nat(content.length), noiseArbitrary, (index, noise) => {
        expect(() =>
          getRefusal(
            content.slice(0, index) + noise + content.slice(index),
            columnMap,
          ),
        ).not.toThrow();
      }),
      {numRuns: 1000},
    );
  });

  test('never pass as an amount', () => {
    fc.assert(
      fc.property(fc.uint8Array({minLength: 8, maxLength: 40}), bytes => {
        const cell = Papa.unparse([[Buffer.from(bytes).toString('latin1')]], {
          quotes: true,
        });
        expect(
          getRefusal(buildStatement(`1;${cell};0`), columnMap),
        ).toBeDefined();
      }),
      {numRuns: 1000},
    );
  });
});
