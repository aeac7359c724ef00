import {Router} from 'express';
import {guideListQuerySchema} from '../../../domain/api/guideList';
import {reportQuerySchema} from '../../../domain/api/reports';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {getAgreementReport, getDashboard} from './byAgreement';
import {listGuides} from './listGuides';

export const createReportRouter = ({database}: AppDependencies): Router => {
  const {handleQuery} = createHandlers(database);
  return Router()
    .get('/guides', handleQuery(guideListQuerySchema, listGuides))
    .get('/dashboard', handleQuery(reportQuerySchema, getDashboard))
    .get(
      '/reports/by-agreement',
      handleQuery(reportQuerySchema, getAgreementReport),
    );
};
