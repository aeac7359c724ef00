import {Router} from 'express';
import {MAX_PAGE_SIZE} from '../../../domain/api/common';
import {
  guideListQuerySchema,
  paymentListQuerySchema,
  rejectionListQuerySchema,
} from '../../../domain/api/lists';
import {reportQuerySchema} from '../../../domain/api/reports';
import {getDashboard} from '../dashboard/dashboard';
import type {Connection} from '../database/connection';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {listGuides} from '../lists/listGuides';
import {listPayments} from '../lists/listPayments';
import {listRejections} from '../lists/listRejections';
import {resolveFilter, type Filter} from '../rollups/dimensions';
import {getTopReasons} from './reasons';
import {
  getAgreementReport,
  getDoctorReport,
  getProcedureReport,
} from './reports';

/** The dashboard, the reports and the lists behind their figures. */
export const createReportRouter = ({database}: AppDependencies): Router => {
  const {handleQuery} = createHandlers(database);
  const handleReport = (
    getReport: (db: Connection, filter: Filter) => unknown,
  ) =>
    handleQuery(reportQuerySchema, (db, scope, query) =>
      getReport(db, resolveFilter(db, scope, query)),
    );

  return Router()
    .get('/dashboard', handleQuery(reportQuerySchema, getDashboard))
    .get('/guides', handleQuery(guideListQuerySchema, listGuides))
    .get('/payments', handleQuery(paymentListQuerySchema, listPayments))
    .get('/rejections', handleQuery(rejectionListQuerySchema, listRejections))
    .get('/reports/by-agreement', handleReport(getAgreementReport))
    .get('/reports/by-doctor', handleReport(getDoctorReport))
    .get('/reports/by-procedure', handleReport(getProcedureReport))
    .get(
      '/reports/by-reason',
      handleReport((db, filter) => ({
        rows: getTopReasons(db, filter, MAX_PAGE_SIZE),
      })),
    );
};
