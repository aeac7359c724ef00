import {getHeight, type Rectangle} from '../image/rectangle';
import type {Form} from '../labels/recognizeForm';
import {CONFIRMED_CONFIDENCE, mergeReadings, type Reading} from '../reading';
import {readDescription} from '../values/readText';
import {
  readAmount,
  readProcedureCode,
  readQuantity,
  type ValueReader,
} from '../values/readValues';
import {
  checkArithmetic,
  type ItemAmounts,
  type ItemCells,
} from './checkArithmetic';
import type {ItemRow} from './findItemRows';
import {readField} from './readField';

export interface ItemReading extends ItemAmounts {
  procedureCode?: Reading<string>;
  description?: Reading<string>;
}

const readCell = async <Value>(
  form: Form,
  cell: Rectangle | undefined,
  readValue: ValueReader<Value>,
) => (cell ? readValue(form, cell) : []);

/** An SP/SADT guide lists the requested codes above the table, which settles an unclear digit. */
const chooseCode = (
  form: Form,
  candidates: Reading<string>[],
  tableTop: number,
) => {
  const requested = candidates.find(
    ({value, confidence}) =>
      confidence > candidates[0].confidence / 20 &&
      form.lines.some(
        line => line.bottom < tableTop && line.text.replace(/ /g, '') === value,
      ),
  );
  // Two readings of one code are seldom wrong in the same way.
  return requested
    ? {...requested, confidence: 1 - (1 - requested.confidence) ** 2}
    : candidates.at(0);
};

const readGuideTotals = async (form: Form, tableTop: number) => {
  const footer = {
    ...form,
    labels: form.labels.filter(
      label => label.top > tableTop + getHeight(label),
    ),
  };
  return mergeReadings([
    ...(await readField(form, 'procedureTotal', readAmount)),
    ...(await readField(form, 'guideTotal', readAmount)),
    // A plain form labels both the last column and the sum under it "Total".
    ...(await readField(footer, 'itemTotal', readAmount)),
  ]);
};

export const readTableItems = async (
  form: Form,
  rows: ItemRow[],
): Promise<ItemReading[]> => {
  const tableTop = Math.min(
    ...rows.flatMap(row => Object.values(row).map(({top}) => top)),
  );
  const items: (ItemReading & {cells: ItemCells})[] = [];
  for (const row of rows) {
    const codes = await readCell(form, row.procedureCode, readProcedureCode);
    const cells = {
      quantities: await readCell(form, row.quantity, readQuantity),
      factors: await readCell(form, row.factor, readAmount),
      unitPrices: await readCell(form, row.unitPrice, readAmount),
      totals: await readCell(form, row.itemTotal, readAmount),
    };
    const filledCells = [
      codes,
      cells.quantities,
      cells.unitPrices,
      cells.totals,
    ].filter(([best]) => best?.confidence > 0.1);
    if (filledCells.length >= 2 || codes[0]?.confidence > 0.5) {
      const [description] = await readCell(
        form,
        row.description,
        readDescription,
      );
      items.push({
        procedureCode: chooseCode(form, codes, tableTop),
        description,
        cells,
      });
    }
  }
  const amounts = checkArithmetic(
    items.map(({cells}) => cells),
    await readGuideTotals(form, tableTop),
  );
  return items.map(({procedureCode, description}, index) => ({
    procedureCode,
    description,
    ...amounts[index],
  }));
};

/** Reads a form that has one item in labelled fields, such as a Guia de Consulta. */
export const readSingleItem = async (form: Form): Promise<ItemReading[]> => {
  const [procedureCode] = await readField(
    form,
    'procedureCode',
    readProcedureCode,
  );
  const [description] = await readField(form, 'description', readDescription);
  const hasQuantity = form.labels.some(({role}) => role === 'quantity');
  const cells = {
    quantities: hasQuantity
      ? await readField(form, 'quantity', readQuantity)
      : [{value: 1, confidence: CONFIRMED_CONFIDENCE}],
    factors: [],
    unitPrices: await readField(form, 'unitPrice', readAmount),
    totals: await readField(form, 'itemTotal', readAmount),
  };
  const [amounts] = checkArithmetic([cells], []);
  return procedureCode || amounts.unitPrice
    ? [{procedureCode, description, ...amounts}]
    : [];
};
