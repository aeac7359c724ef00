/** What a label marks. `tableEnd` is a label that follows the table of items. */
export type Role =
  | 'number'
  | 'payerNumber'
  | 'payerName'
  | 'ansRegistry'
  | 'patientName'
  | 'patientCard'
  | 'doctorName'
  | 'doctorRegistry'
  | 'serviceDate'
  | 'procedureCode'
  | 'description'
  | 'quantity'
  | 'factor'
  | 'unitPrice'
  | 'itemTotal'
  | 'procedureTotal'
  | 'guideTotal'
  | 'tableEnd';

/**
 * A printed label. `texts` lists its wordings, separated by "|", and `boxNumber` is 0 for a label
 * without one. A label without a role is listed so that it is not taken for another, or for a value.
 */
export type LabelDefinition = [boxNumber: number, texts: string, role?: Role];

export interface Vocabulary {
  /** Dates are day first, amounts have two decimals and procedures have TUSS codes. */
  isBrazilian: boolean;
  /** In the order in which they are usually printed. */
  definitions: LabelDefinition[];
}
