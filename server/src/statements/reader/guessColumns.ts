import type {ColumnMap, ColumnRole} from '../../../../domain/api/statements';
import {normalizeText} from '../../../../domain/text';

/** In priority order: a column is assigned to the first role whose pattern matches its name. */
const NAME_PATTERNS: [ColumnRole, RegExp][] = [
  ['guideNumber', /guia|guide|claim/],
  ['reasonCode', /cod.*(glosa|motivo)|reason code/],
  ['reasonText', /motivo|justificativa|reason/],
  ['rejectedAmount', /glosa|rejected|denied/],
  ['paidAmount', /pago|liberado|paid/],
  ['procedureCode', /procedimento|procedure|tuss|cpt/],
  ['patientName', /beneficiario|paciente|patient/],
];

export const guessColumnMap = (columns: string[]): Partial<ColumnMap> => {
  const columnMap: Partial<ColumnMap> = {};
  for (const [role, pattern] of NAME_PATTERNS) {
    const assignedColumns: unknown[] = Object.values(columnMap);
    columnMap[role] = columns.find(
      column =>
        !assignedColumns.includes(column) &&
        pattern.test(normalizeText(column)),
    );
  }
  return columnMap;
};
