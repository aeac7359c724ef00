import type {IsoDate} from '../../../../domain/dates';
import type {Form} from '../labels/recognizeForm';
import {
  isReliable,
  markDoubtful,
  mergeReadings,
  type Reading,
} from '../reading';
import {readDate} from '../values/readValues';
import type {ItemRow} from './findItemRows';
import {readField} from './readField';

/** Reads the first item's date where the table has dates. The other rows settle an unclear one. */
export const readServiceDate = async (
  form: Form,
  rows: ItemRow[] = [],
): Promise<Reading<IsoDate> | undefined> => {
  const cells = rows.flatMap(({serviceDate}) => serviceDate ?? []);
  if (cells.length === 0) {
    return (await readField(form, 'serviceDate', readDate))[0];
  }
  const candidates = await readDate(form, cells[0]);
  if (isReliable(candidates[0])) {
    return candidates[0];
  }
  for (const cell of cells.slice(1)) {
    candidates.push(...(await readDate(form, cell)));
  }
  return mergeReadings(candidates).map(markDoubtful)[0];
};
