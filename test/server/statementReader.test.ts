import {MAX_STATEMENT_LINES} from '../../domain/api/statements';
import {parseAmount} from '../../server/src/statements/reader/amounts';
import {parseDateColumn} from '../../server/src/statements/reader/dates';
import {parseReason} from '../../server/src/statements/reader/reasons';
import {
  getRefusal,
  guessColumns,
  readAmounts,
  readContent,
} from '../support/statementReader';
import {buildStatement} from '../support/statements';

describe('parseAmount with a decimal comma', () => {
  test.each([
    ['R$ 1.234,56', 123_456],
    ['1\u00a0234,56 €', 123_456],
    ['BRL 12', 1200],
    [',17', 17],
    ['0,005', 1],
    ['0,00499', 0],
    ['+5', 500],
    ['000000000120,00', 12_000],
    ['(R$ 80,00)', -8000],
    ['R$ (80,00)', -8000],
    ['80,00-', -8000],
    ['−R$ 80', -8000],
    ['-0,00', 0],
    ['R$ -', 0],
    ['', 0],
  ])('reads "%s" as %i cents', (text, expected) => {
    expect(parseAmount(text, ',')).toBe(expected);
  });

  test.each([
    '#VALOR!',
    'n/a',
    'R$',
    ',',
    '()',
    '12 34',
    '1.23,4',
    '1,2,3',
    '1,2E+03',
    '10%',
    '80,00 D',
    '1R$2',
    '--5',
    '09/10',
    '99999999999',
  ])('refuses "%s"', text => {
    expect(parseAmount(text, ',')).toBeNull();
  });
});

describe('parseDateColumn', () => {
  test.each([
    '09/10/2026',
    '9.10.26',
    '2026-10-09T13:00:00',
    '09/10/2026 00:00',
    '20261009',
    '09-Oct-2026',
    'Oct 9, 2026',
    '9 de outubro de 2026',
    '46304',
  ])('reads "%s" as 9 October', text => {
    expect(parseDateColumn([text]).get(text)).toBe('2026-10-09');
  });

  test('reads the month first when one date of the column shows it', () => {
    expect(
      parseDateColumn(['09/10/2026', '09/13/2026']).get('09/10/2026'),
    ).toBe('2026-09-10');
  });
});

test.each([
  ['', '1702 - Em duplicidade', '1702', 'Em duplicidade'],
  ['', 'G12: Fora do prazo', 'G12', 'Fora do prazo'],
  ['', '1705', '1705', null],
  ['1.705', 'Acima da tabela', '1705', 'Acima da tabela'],
  ['1705.0', '', '1705', null],
  ['DUP', '', 'DUP', null],
  ['0', '', null, null],
  ['', '2 sessões sem assinatura', null, '2 sessões sem assinatura'],
])(
  'parseReason reads the cells "%s" and "%s"',
  (codeCell, textCell, reasonCode, reasonText) => {
    expect(parseReason(codeCell, textCell)).toEqual({reasonCode, reasonText});
  },
);

describe('rows', () => {
  const HEADER = 'Guia;Paciente;Procedimento;Valor Pago';
  const readAfterTwoLines = row =>
    readAmounts(`${HEADER}\n1;Ana;101;10,00\n2;Bia;101;20,00\n${row}`).slice(2);

  test.each([
    ['an unlabelled sum', ';;;30,00'],
    ['a sum with an unknown label', 'Líquido;;;30,00'],
    ['a sum labelled in the procedure column', ';;Parcial;30,00'],
    ['a guide’s own total', '2;Total da guia;;20,00'],
    ['a total that is not the sum', 'TOTAL 2 GUIAS;;;28,50'],
    ['a spreadsheet’s subtotal', '2 Total;;;20,00'],
    [
      'a patient’s total beside the guide number',
      '2;Total do beneficiário;;20,00',
    ],
    ['an unlabelled sum beside the guide number', '2;Bia;;20,00'],
    ['a total that counts the guides', '2 guias;;;30,00'],
    ['a total that counts the procedures', ';Total;2;30,00'],
    ['a page number in the amount column', ';;;Página 1 de 2'],
    ['a repeated header in another case', HEADER.toUpperCase()],
  ])('skip %s', (_, row) => {
    expect(readAfterTwoLines(row)).toEqual([]);
  });

  test.each([
    ['an amount without a guide', ';;;7,00', ['', 700, 0]],
    ['a guide whose amount is the sum above', '3;;;30,00', ['3', 3000, 0]],
    ['an item whose amount is the sum above', ';;102;30,00', ['2', 3000, 0]],
    [
      'another patient’s item, without the guide above',
      ';Caio;102;5,00',
      ['', 500, 0],
    ],
    ['a guide with an empty amount', '3;;;', ['3', 0, 0]],
    [
      'a guide number formatted with decimals',
      '204790,00;;;5,00',
      ['204790', 500, 0],
    ],
    [
      'a guide number that starts like a label',
      'SUM-3;;;5,00',
      ['SUM-3', 500, 0],
    ],
    ['a guide’s further amount without a code', '2;Bia;;5,00', ['2', 500, 0]],
    ['an amount with a direction mark', '3;;;\u200e5,00', ['3', 500, 0]],
    ['a withheld tax', 'IRRF;;;-1,50', ['IRRF', -150, 0]],
  ])('keep %s', (_, row, expected) => {
    expect(readAfterTwoLines(row)).toEqual([expected]);
  });

  test('skip a guide’s total that is labelled in an unmapped column', () => {
    expect(
      readAmounts('Guia;Descrição;Pago\n1;Consulta;90,00\n1;Total;90,00'),
    ).toEqual([['1', 9000, 0]]);
  });

  test('skip a guide’s sum above items that repeat its number', () => {
    expect(
      readAmounts(`${HEADER}\n1;Ana;;30,00\n1;Ana;101;10,00\n1;Ana;102;20,00`),
    ).toEqual([
      ['1', 1000, 0],
      ['1', 2000, 0],
    ]);
  });

  test('keep an unlabelled sum beside a guide number when the other guides have none', () => {
    expect(readAfterTwoLines('3;Caio;101;5,00\n3;Caio;;5,00')).toHaveLength(2);
  });

  test('keep a repeat visit that is rejected in "Total" too', () => {
    expect(
      readAmounts('Guia;Pago;Glosado;Tipo\n1;0;10,00;Total\n1;0;10,00;Total'),
    ).toHaveLength(2);
  });

  test('leave a subtotal out of its heading’s sum', () => {
    expect(
      readContent(
        `${HEADER}\n1;Ana;;30,00\n;;101;10,00\n;;102;20,00\n;;Parcial;30,00`,
      ).lines,
    ).toMatchObject([{unclear: false}, {unclear: false}]);
  });

  test('keep a line whose kind of rejection is "Total"', () => {
    expect(readAmounts('Guia;Pago;Glosado;Tipo\n1;0,00;10,00;Total')).toEqual([
      ['1', 0, 1000],
    ]);
  });

  test.each([
    ['30,00', false],
    ['', false],
    ['20,00', true],
    ['0,00', true],
  ])(
    'under a heading of "%s", a 30.00 item has unclear = %s',
    (amount, unclear) => {
      expect(
        readContent(`${HEADER}\n1;Ana;;${amount}\n;;101;30,00`).lines,
      ).toMatchObject([{patientName: 'Ana', unclear}]);
    },
  );

  test('keep the sign of a negative rejection beside a positive one', () => {
    expect(readAmounts(buildStatement('1;0;-5,00', '2;0;5,00'))[0]).toEqual([
      '1',
      0,
      -500,
    ]);
  });

  test('take the decimal mark from an unmapped amount column', () => {
    expect(
      readAmounts('Guia;Valor Informado;Valor Pago\n1;3.000,50;3.000'),
    ).toEqual([['1', 300_000, 0]]);
  });

  test('follow the header, not a title whose commas make it look like one', () => {
    const title =
      'Guias pagas, glosas e valores, por paciente, por procedimento';
    expect(readAmounts(`${title}\n${buildStatement('1;10,00;0')}`)).toEqual([
      ['1', 1000, 0],
    ]);
  });

  test('follow the header that comes after a summary table', () => {
    const summary =
      'Protocolo;Valor Informado;Valor Liberado;Valor Glosa;Situação\n88;10,00;10,00;0,00;Pago';
    expect(readAmounts(`${summary}\n\n${buildStatement('1;10,00;0')}`)).toEqual(
      [['1', 1000, 0]],
    );
  });
});

describe('the guess', () => {
  test('takes the column whose values are the agreement’s guides', () => {
    expect(
      guessColumns('Guia;Referência;Pago\n881;501;1,00\n882;502;1,00', [
        '501',
        '502',
      ]).guideNumber,
    ).toBe('Referência');
  });

  test('takes the two columns that add up to a third', () => {
    expect(
      guessColumns(
        'Guia;Bruto;Corte;Final\n1;200,00;80,00;120,00\n2;50,00;0,00;50,00',
      ),
    ).toMatchObject({paidAmount: 'Final', rejectedAmount: 'Corte'});
  });

  test('takes the gross amount, and no tax for a rejection', () => {
    expect(
      guessColumns(
        'Guia;Valor Líquido Pago;ISS;Valor Liberado\n1;95,00;5,00;100,00',
      ),
    ).toEqual({guideNumber: 'Guia', paidAmount: 'Valor Liberado'});
  });

  test.each([
    ['Valor Bruto', 'Guia;Valor Bruto;IRRF;Valor Líquido'],
    ['Valor Liberado', 'Guia;Valor Liberado;Tributos;Valor Pago'],
  ])('takes %s, from which the tax is withheld', (paidAmount, header) => {
    expect(guessColumns(`${header}\n1;100,00;1,50;98,50`)).toEqual({
      guideNumber: 'Guia',
      paidAmount,
    });
  });

  test.each([
    ['Lote Pagamento', '8812', 'Valor'],
    ['Payment Ref', '881234', 'Amount Paid'],
    ['Pagamento', '20261001', 'Valor'],
    ['Pago', '1', 'Valor Pago'],
  ])(
    'does not take %s with the value %s for the amount',
    (name, value, expected) => {
      expect(
        guessColumns(`Guia;${name};${expected}\n5001;${value};170,00`)
          .paidAmount,
      ).toBe(expected);
    },
  );

  test('takes a Glosa column that looks like codes for amounts when it adds up', () => {
    expect(
      guessColumns('Guia;Apresentado;Pago;Glosa\n1;2700,50;1500,50;1200')
        .rejectedAmount,
    ).toBe('Glosa');
  });

  test('takes a Glosa column of codes for reasons', () => {
    expect(
      guessColumns('Guia;Valor Pago;Glosa\n1;10,00;1705\n2;5,00;'),
    ).toEqual({
      guideNumber: 'Guia',
      paidAmount: 'Valor Pago',
      reasonCode: 'Glosa',
    });
  });
});

describe('a refusal names its cause', () => {
  const buildLines = lineCount =>
    buildStatement(...Array(lineCount).fill('1;1,00;0'));

  test.each([
    ['file_empty', ''],
    ['file_empty', buildStatement()],
    ['file_empty', buildStatement('Total;0,00;0,00')],
    ['file_is_workbook', 'PK\x03\x04\x14\x00'],
    ['file_not_csv', '%PDF-1.7\n'],
    ['file_not_csv', '\ufeff<?xml version="1.0"?><ans:mensagemTISS/>'],
    ['header_not_found', '1;10,00;0\n2;20,00;0'],
    ['too_many_lines', buildLines(MAX_STATEMENT_LINES + 1)],
    ['unbalanced_quotes', 'Guia;Pago;Motivo\n1;1,00;"Sem fim\n2;2,00;'],
    ['misaligned_row', 'Guia,Pago,Glosa\n1,120,50,0'],
    [
      'misaligned_row',
      'Guia;Paciente;Pago;Glosa\n1;Ana;9,00;0,00\n2;170,00;80,00',
    ],
    ['misaligned_row', 'Guia,Pago,Glosa,Motivo\n1,120,50,,\n2,10,0,'],
    ['unreadable_amount', buildStatement('1;1,50;0', '2;2,50;0', '3;3.50;0')],
    ['rounded_guide_number', buildStatement('2,0479E+19;1,00;0')],
    [
      'unreadable_date',
      'Guia;Pago;Data Pagamento\n1;1;01/02/2026\n2;1;02/02/2026\n3;1;30/02/2026',
    ],
    ['future_payment_date', 'Guia;Pago;Data Pagamento\n1;1;16/10/2026'],
  ])('%s (%#)', (code, content) => {
    expect(getRefusal(content)).toMatchObject({code});
  });

  test.each([
    ['utf-8', Buffer.from(buildStatement('1;1;0'), 'utf16le')],
    ['windows-1252', Buffer.from(buildStatement('1;1;0'), 'utf16le')],
    ['utf-16', Buffer.from(buildStatement('1;1;0'))],
  ])('wrong_encoding as %s', (encoding, content) => {
    expect(getRefusal(content, {encoding})).toMatchObject({
      code: 'wrong_encoding',
    });
  });

  test('and 10,000 lines are within the limit', () => {
    expect(readAmounts(buildLines(MAX_STATEMENT_LINES))).toHaveLength(
      MAX_STATEMENT_LINES,
    );
  });
});

test('an export that omits empty last cells is read', () => {
  expect(
    readAmounts('Guia;Paciente;Pago;Glosa\n1;Ana;9,00;1,00\n2;Rui;5,00'),
  ).toEqual([
    ['1', 900, 100],
    ['2', 500, 0],
  ]);
});

test('a summary by procedure under the grand total is not paid to the last guide', () => {
  const content =
    'Guia;Procedimento;Pago\n1;10101012;9,00\n2;10101012;5,00\nTotal geral;;14,00\n;10101012;14,00';
  expect(
    readAmounts(content).filter(([guideNumber]) => guideNumber === '2'),
  ).toEqual([['2', 500, 0]]);
});
