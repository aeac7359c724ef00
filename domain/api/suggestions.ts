import {z} from 'zod';
import type {Money} from '../money';
import {normalizeText} from '../text';
import {idSchema} from './common';

export const MAX_PATIENT_SUGGESTION_COUNT = 4;
export const MAX_PROCEDURE_SUGGESTION_COUNT = 200;

export const suggestionQuerySchema = z.object({
  q: z.string().max(200).optional(),
  agreementId: idSchema.optional(),
});

export type SuggestionQuery = z.output<typeof suggestionQuerySchema>;

/** A patient, with the values of their latest guide. */
export interface PatientSuggestion {
  guideId: string;
  patientName: string;
  patientCard: string | null;
  agreementId: string;
  agreementName: string;
  doctorId: string;
  procedureCodes: string[];
}

export interface ProcedureSuggestion {
  procedureCode: string;
  description: string;
  /** The price last used under the query's `agreementId`; null if it has none. */
  unitPrice: Money | null;
}

export const splitSearchTerms = (text: string): string[] =>
  normalizeText(text)
    .split(/[\s\0]/)
    .filter(Boolean);

export const containsTerms = (text: string, terms: string[]): boolean => {
  const normalizedText = normalizeText(text);
  return terms.every(term => normalizedText.includes(term));
};

/** Keeps the procedures whose code and description contain every word of `searchText`, prefix matches first. */
export const filterProcedures = <
  Procedure extends Omit<ProcedureSuggestion, 'unitPrice'>,
>(
  procedures: Procedure[],
  searchText: string,
): Procedure[] => {
  const terms = splitSearchTerms(searchText);
  const matches = procedures.filter(({procedureCode, description}) =>
    containsTerms(`${procedureCode} ${description}`, terms),
  );
  const isPrefixMatch = ({procedureCode, description}: Procedure) =>
    [procedureCode, description].some(text =>
      normalizeText(text).startsWith(terms[0] ?? ''),
    );
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter(procedure => !isPrefixMatch(procedure)),
  ];
};
