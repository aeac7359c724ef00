import {
  FIGURES,
  type AgreementFigures,
  type Dashboard,
  type Figure,
  type Figures,
  type Report,
  type ReportQuery,
} from '../../../domain/api/reports';
import {groupByKey} from '../../../domain/collections';
import {calculateRate, sumBy, toMoney, type Cents} from '../../../domain/money';
import type {Connection} from '../database/connection';
import {getRecord} from '../database/records';
import type {Scope} from '../scope';
import {FIGURE_QUERIES} from './figures';

interface FigureRow {
  figure: Figure;
  agreementId: string;
  payerName: string;
  amount: Cents;
}

const sumFigures = (rows: FigureRow[]): Figures => {
  const sumFigure = (figure: Figure) =>
    sumBy(rows, row => (row.figure === figure ? row.amount : 0));
  return {
    billed: toMoney(sumFigure('billed')),
    received: toMoney(sumFigure('received')),
    open: toMoney(sumFigure('open')),
    rejected: toMoney(sumFigure('rejected')),
    rejectionRate: calculateRate(sumFigure('rejected'), sumFigure('billed')),
  };
};

export const getAgreementReport = (
  db: Connection,
  scope: Scope,
  {from, to, companyId}: ReportQuery,
): Report<AgreementFigures> => {
  const params = {
    orgId: scope.orgId,
    from,
    to,
    companyId: companyId
      ? getRecord(db, scope, 'companies', companyId).id
      : null,
  };
  const figureRows = FIGURES.flatMap(figure =>
    db.getRows<FigureRow>(
      `SELECT @figure AS figure, a.uuid AS agreementId, a.payerName, sum(f.amount) AS amount
       FROM (${FIGURE_QUERIES[figure]}) f
       JOIN guides g ON g.id = f.guideId JOIN agreements a ON a.id = g.agreementId
       WHERE @companyId IS NULL OR g.companyId = @companyId
       GROUP BY a.id ORDER BY amount DESC`,
      {...params, figure},
    ),
  );
  const rows = [...groupByKey(figureRows, row => row.agreementId)].map(
    ([agreementId, group]) => ({
      agreementId,
      payerName: group[0].payerName,
      ...sumFigures(group),
    }),
  );
  return {rows, totals: sumFigures(figureRows)};
};

export const getDashboard = (
  db: Connection,
  scope: Scope,
  query: ReportQuery,
): Dashboard => {
  const {rows, totals} = getAgreementReport(db, scope, query);
  const hasGuides =
    db.findRow('SELECT id FROM guides WHERE orgId = @orgId LIMIT 1', scope) !==
    undefined;
  return {...totals, hasGuides, byAgreement: rows};
};
