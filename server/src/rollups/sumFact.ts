import type {Period} from '../../../domain/dates';
import {splitByMonths} from '../../../domain/periods';
import type {Connection} from '../database/connection';
import {buildDimensionCondition, chooseIndex, type Filter} from './dimensions';
import {GRAINS, type Fact, type Grain} from './facts';

interface GroupValues {
  orgId: number;
  agreementId: number;
  doctorId: number;
  month: string;
  key: string;
}

export type Grouping = keyof GroupValues;

export interface FactFilter extends Filter {
  /** The lowest and highest value of the fact's key. */
  keyRange?: [string, string];
}

interface FactQuery {
  fact: Fact;
  measures: string[];
  filter: FactFilter;
  grouping: Grouping;
}

export type Sums<Measure extends string> = Record<Measure, number>;

export type GroupedSums<Measure extends string, By extends Grouping> = Map<
  GroupValues[By],
  Sums<Measure>
>;

const findGrain = ({fact, filter, grouping}: FactQuery): Grain | undefined => {
  const needsAgreement =
    filter.agreementId !== null || grouping === 'agreementId';
  const needsDoctor = filter.doctorId !== null || grouping === 'doctorId';
  return fact.grains.find(
    grain =>
      GRAINS[grain].keepsAgreement === needsAgreement &&
      GRAINS[grain].keepsDoctor === needsDoctor,
  );
};

const buildRollupSql = (
  {fact, measures, filter, grouping}: FactQuery,
  grain: Grain,
) => `
  SELECT f.${grouping} AS groupValue, ${measures.map(name => `sum(f.${name}) AS ${name}`).join()}
  FROM ${fact.rollupTable} f
  WHERE ${buildDimensionCondition(filter)} AND f.grain = '${grain}'
    ${GRAINS[grain].keepsAgreement ? '' : 'AND f.agreementId = 0'}
    AND f.month BETWEEN substr(@from, 1, 7) AND substr(@to, 1, 7)
    ${filter.keyRange ? 'AND f.key BETWEEN @minKey AND @maxKey' : ''}
  GROUP BY groupValue`;

const buildBaseTableSql = ({fact, measures, filter, grouping}: FactQuery) => {
  const groupExpressions: Partial<Record<Grouping, string>> = {
    month: `substr(${fact.dateColumn}, 1, 7)`,
    key: fact.key,
  };
  return `
    SELECT ${groupExpressions[grouping] ?? `f.${grouping}`} AS groupValue,
      ${measures.map(name => `${fact.measures[name]} AS ${name}`).join()}
    FROM ${fact.table} f INDEXED BY ${chooseIndex(fact, filter)} ${fact.joins}
    WHERE ${buildDimensionCondition(filter)} AND ${fact.condition}
      AND ${fact.dateColumn} BETWEEN @from AND @to
      ${filter.keyRange ? `AND ${fact.key} BETWEEN @minKey AND @maxKey` : ''}
    GROUP BY groupValue`;
};

/** Whole months come from the rollup when it has the needed grain; the rest from the base tables. */
const planQueries = (query: FactQuery): {sql: string; period: Period}[] => {
  const grain = findGrain(query);
  const {wholeMonths, partialMonths} = splitByMonths(query.filter);
  if (!grain || !wholeMonths) {
    return [{sql: buildBaseTableSql(query), period: query.filter}];
  }
  return [
    {sql: buildRollupSql(query, grain), period: wholeMonths},
    ...partialMonths.map(period => ({sql: buildBaseTableSql(query), period})),
  ];
};

const createZeroSums = <Measure extends string>(measures: Measure[]) =>
  Object.fromEntries(measures.map(name => [name, 0])) as Sums<Measure>;

/** Sums `measures` of `fact` for each value of `grouping` that has any rows. */
export const sumFactBy = <Measure extends string, By extends Grouping>(
  db: Connection,
  fact: Fact<NoInfer<Measure>>,
  measures: Measure[],
  filter: FactFilter,
  grouping: By,
): GroupedSums<Measure, By> => {
  const [minKey, maxKey] = filter.keyRange ?? [];
  const groups: GroupedSums<Measure, By> = new Map();
  for (const {sql, period} of planQueries({fact, measures, filter, grouping})) {
    const rows = db.getRows<Sums<Measure> & {groupValue: GroupValues[By]}>(
      sql,
      {...filter, ...period, minKey, maxKey},
    );
    for (const row of rows) {
      const sums = groups.get(row.groupValue) ?? createZeroSums(measures);
      for (const name of measures) {
        sums[name] += row[name];
      }
      groups.set(row.groupValue, sums);
    }
  }
  return groups;
};

export const sumFact = <Measure extends string>(
  db: Connection,
  fact: Fact<NoInfer<Measure>>,
  measures: Measure[],
  filter: FactFilter,
): Sums<Measure> =>
  sumFactBy(db, fact, measures, filter, 'orgId').get(filter.orgId) ??
  createZeroSums(measures);

export const withKey = (
  filter: Filter,
  key: string | undefined,
): FactFilter => ({
  ...filter,
  keyRange: key === undefined ? undefined : [key, key],
});
