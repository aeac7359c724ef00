import {
  containsTerms,
  MAX_PATIENT_SUGGESTION_COUNT,
  splitSearchTerms,
  type PatientSuggestion,
  type SuggestionQuery,
} from '../../../domain/api/suggestions';
import type {Connection} from '../database/connection';
import {buildTrigramQuery} from '../lists/guideSearch';
import {resolveFilter} from '../rollups/dimensions';
import type {Scope} from '../scope';

/** These two limits keep the cost of a request independent of the number of guides. */
const MAX_PREFIX_MATCH_COUNT = 200;
const MAX_SUBSTRING_MATCH_COUNT = 1000;

type PatientRow = Omit<PatientSuggestion, 'procedureCodes'> & {id: number};

/** Selects the latest guide of each distinct key in the common table expression `matches`. */
const SELECT_LATEST_GUIDES = `
  SELECT g.id, g.uuid AS guideId, g.patientName, g.patientCard, agreement.uuid AS agreementId,
    agreement.payerName AS agreementName, doctor.uuid AS doctorId
  FROM matches
  CROSS JOIN guides g ON g.id =
    (SELECT max(id) FROM guides WHERE orgId = @orgId AND patientKey = matches.patientKey)
  JOIN agreements agreement ON agreement.id = g.agreementId
  JOIN doctors doctor ON doctor.id = g.doctorId
  ORDER BY agreement.id IS @agreementId DESC, g.id DESC`;

/** A loose index scan: one seek for each patient, however many guides the patient has. */
const SELECT_BY_PREFIX = `
  WITH RECURSIVE matches (patientKey) AS (
    SELECT @prefix
    UNION ALL
    SELECT (
      SELECT min(patientKey) FROM guides
      WHERE orgId = @orgId AND patientKey > matches.patientKey AND patientKey < @prefix || char(0x10FFFF)
    )
    FROM matches WHERE patientKey IS NOT NULL
    LIMIT ${MAX_PREFIX_MATCH_COUNT}
  )
  ${SELECT_LATEST_GUIDES}`;

const SELECT_BY_SUBSTRING = `
  WITH matches AS (
    SELECT DISTINCT patientKey
    FROM (
      SELECT rowid AS id FROM guideSearch WHERE guideSearch MATCH @phrases
      ORDER BY rowid DESC LIMIT ${MAX_SUBSTRING_MATCH_COUNT}
    )
    CROSS JOIN guides USING (id) WHERE orgId = @orgId
  )
  ${SELECT_LATEST_GUIDES}`;

/** Finds the names that start with `terms` or, when there are none, the names that contain them. */
const findPatients = (
  db: Connection,
  terms: string[],
  params: {orgId: number; agreementId: number | null},
): PatientRow[] => {
  const prefixMatches = db.getRows<PatientRow>(SELECT_BY_PREFIX, {
    ...params,
    prefix: terms.join(' '),
  });
  const phrases = buildTrigramQuery(terms);
  if (prefixMatches.length > 0 || phrases === '') {
    return prefixMatches;
  }
  return db
    .getRows<PatientRow>(SELECT_BY_SUBSTRING, {...params, phrases})
    .filter(row => containsTerms(row.patientName, terms));
};

const readProcedureCodes = (db: Connection, guideId: number): string[] =>
  db
    .getRows<{procedureCode: string}>(
      'SELECT procedureCode FROM guideItems WHERE guideId = @guideId ORDER BY position',
      {guideId},
    )
    .map(row => row.procedureCode);

/** Suggests the patients that match `q`: those of `agreementId` first, then the most recent. */
export const suggestPatients = (
  db: Connection,
  scope: Scope,
  query: SuggestionQuery,
): {items: PatientSuggestion[]} => {
  const {orgId, agreementId} = resolveFilter(db, scope, query);
  const terms = splitSearchTerms(query.q ?? '');
  if (terms.length === 0) {
    return {items: []};
  }
  return {
    items: findPatients(db, terms, {orgId, agreementId})
      .slice(0, MAX_PATIENT_SUGGESTION_COUNT)
      .map(({id, ...row}) => ({
        ...row,
        procedureCodes: readProcedureCodes(db, id),
      })),
  };
};
