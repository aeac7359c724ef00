import {containsTerms, splitSearchTerms} from '../../../domain/api/suggestions';
import type {Connection} from '../database/connection';

/** Above this many candidates, scanning in list order finds a page sooner than sorting them. */
const MAX_CANDIDATE_COUNT = 2000;
const TRIGRAM_LENGTH = 3;
const MAX_TERM_COUNT = 8;

export interface GuideSearch {
  /** Tests the guide aliased `guideAlias`. */
  condition: string;
  params: Record<string, string>;
  /** True when `@candidateIds` lists a superset of the matches. */
  isNarrow: boolean;
}

/** Returns the fewest trigrams that cover `term`. Each further one would cost another index scan. */
const splitIntoTrigrams = (term: string): string[] => {
  const characters = [...term];
  if (characters.length < TRIGRAM_LENGTH) {
    return [];
  }
  return Array.from(
    {length: Math.ceil(characters.length / TRIGRAM_LENGTH)},
    (_, index) =>
      characters
        .slice(0, (index + 1) * TRIGRAM_LENGTH)
        .slice(-TRIGRAM_LENGTH)
        .join(''),
  );
};

/** Builds a `guideSearch MATCH` query for a superset of the texts that contain every term. Empty when all are too short. */
export const buildTrigramQuery = (terms: string[]): string =>
  terms
    .flatMap(splitIntoTrigrams)
    .map(trigram => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');

/** Returns null when the search is too broad, or too short, for the trigram index. */
const findCandidateIds = (
  db: Connection,
  terms: string[],
  doctorIds: string,
): number[] | null => {
  const phrases = buildTrigramQuery(terms);
  if (phrases === '') {
    return null;
  }
  const rows = db.getRows<{id: number}>(
    `SELECT id FROM guides WHERE doctorId IN (SELECT value FROM json_each(@doctorIds))
     UNION ALL
     SELECT rowid FROM guideSearch WHERE guideSearch MATCH @phrases
     LIMIT ${MAX_CANDIDATE_COUNT + 1}`,
    {phrases, doctorIds},
  );
  return rows.length > MAX_CANDIDATE_COUNT ? null : rows.map(row => row.id);
};

/** Matches guides whose patient and numbers, or whose doctor's name, contain every word of `text`. */
export const buildGuideSearch = (
  db: Connection,
  orgId: number,
  text: string,
  guideAlias: string,
): GuideSearch | null => {
  const terms = splitSearchTerms(text).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) {
    return null;
  }
  const doctors = db
    .getRows<{id: number; name: string}>(
      'SELECT id, name FROM doctors WHERE orgId = @orgId',
      {orgId},
    )
    .filter(({name}) => containsTerms(name, terms));
  const doctorIds = JSON.stringify(doctors.map(doctor => doctor.id));
  const candidateIds = findCandidateIds(db, terms, doctorIds);

  const matchesText = terms
    .map((_, index) => `instr(${guideAlias}.searchText, @term${index})`)
    .join(' AND ');
  const matchesDoctor =
    'f.doctorId IN (SELECT value FROM json_each(@doctorIds))';
  return {
    condition:
      doctors.length > 0 ? `(${matchesText} OR ${matchesDoctor})` : matchesText,
    params: {
      ...Object.fromEntries(terms.map((term, index) => [`term${index}`, term])),
      doctorIds,
      candidateIds: JSON.stringify(candidateIds),
    },
    isNarrow: candidateIds !== null,
  };
};
