import type {PageWithTotal} from '../../../domain/api/common';
import type {GuideListItem} from '../../../domain/api/lists';
import type {OmittedGuideQuery} from '../../../domain/api/statements';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {readGuideSummary} from '../guides/guideSummary';
import {toListTotal, type Total} from '../lists/totals';
import type {Scope} from '../scope';
import type {BatchRow} from './batches';

/** No line of the batch `@id` names the guide aliased `g`. */
export const IS_OMITTED =
  'NOT EXISTS (SELECT 1 FROM importLines WHERE matchGuideId = g.id AND batchId = @id)';

const OMITTED_GUIDES = `guides g INDEXED BY openGuidesBySubmission
  WHERE g.orgId = @orgId AND g.agreementId = @agreementId AND g.openTotal > 0
    AND g.submittedOn <= @dueTo AND g.dueDate <= @dueTo AND ${IS_OMITTED}`;

/** Lists the agreement's due guides that are still open and that `batch` leaves out, oldest first. */
export const listOmittedGuides = (
  db: Connection,
  scope: Scope,
  batch: BatchRow,
  {limit, cursor, dueTo = batch.paidOn ?? scope.today}: OmittedGuideQuery,
): PageWithTotal<GuideListItem> => {
  const {sortKey: afterDate = '', id: afterId = 0} = decodeCursor(cursor) ?? {};
  const params = {...batch, dueTo, limit, afterDate, afterId};
  const total = db.getRow<Total>(
    `SELECT count(*) AS count, coalesce(sum(g.openTotal), 0) AS amount FROM ${OMITTED_GUIDES}`,
    params,
  );
  const rows = db.getRows<{id: number; sortKey: string}>(
    `SELECT g.id, g.submittedOn AS sortKey FROM ${OMITTED_GUIDES} AND (g.submittedOn, g.id) > (@afterDate, @afterId)
     ORDER BY g.submittedOn, g.id LIMIT @limit + 1`,
    params,
  );
  const page = createPage(rows, limit, ({id}) => {
    const guide = readGuideSummary(db, scope, id);
    return {...guide, amount: guide.openTotal};
  });
  return {...page, total: toListTotal(total)};
};
