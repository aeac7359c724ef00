import type {ReasonTotal} from '../../../domain/api/reports';
import {toMoney} from '../../../domain/money';
import {getReasonCode} from '../../../domain/reasons';
import type {Connection} from '../database/connection';
import type {Filter} from '../rollups/dimensions';
import {REASON_FACT} from '../rollups/facts';
import {sumFactBy} from '../rollups/sumFact';

const buildLatestTextQuery = (orgId: string, reasonKey: string) => `
  SELECT reasonText FROM rejections
  WHERE orgId = ${orgId} AND reasonKey = ${reasonKey} AND reasonText <> '' ORDER BY id DESC LIMIT 1`;

/** Selects the text of the rejection `alias` or, when it has only a code, the last text seen with that code. */
export const buildReasonTextColumn = (alias: string): string =>
  `coalesce(nullif(${alias}.reasonText, ''), (${buildLatestTextQuery(`${alias}.orgId`, `${alias}.reasonKey`)}), '') AS reasonText`;

/** Returns the text of the organization's latest rejection with `reasonKey`, or an empty string. */
export const getLatestReasonText = (
  db: Connection,
  orgId: number,
  reasonKey: string,
): string =>
  db.findRow<{reasonText: string}>(
    buildLatestTextQuery('@orgId', '@reasonKey'),
    {orgId, reasonKey},
  )?.reasonText ?? '';

/** Returns the `limit` rejection reasons with the most money, largest first. */
export const getTopReasons = (
  db: Connection,
  filter: Filter,
  limit: number,
): ReasonTotal[] =>
  [...sumFactBy(db, REASON_FACT, ['count', 'rejected'], filter, 'key')]
    .sort(([, a], [, b]) => b.rejected - a.rejected)
    .slice(0, limit)
    .map(([reasonKey, {count, rejected}]) => ({
      reasonKey,
      reasonCode: getReasonCode(reasonKey),
      reasonText: getLatestReasonText(db, filter.orgId, reasonKey),
      count,
      amount: toMoney(rejected),
    }));
