import express, {type Express} from 'express';
import helmet from 'helmet';
import {AppError} from '../../domain/errors';
import {createAttachmentRouter} from './attachments/routes';
import {createSessionRouter, createSignInRouter} from './auth/routes';
import type {AppDependencies} from './dependencies';
import {createGuideRouter} from './guides/routes';
import {requireMembership, requireSession} from './http/access';
import {handleError} from './http/errorHandler';
import {limitByUser} from './http/rateLimits';
import {logRequests} from './http/requestLog';
import {createLedgerRouter} from './ledger/routes';
import {
  createAccountRouter,
  createOrganizationRouter,
} from './organizations/routes';
import {createRegistryRouter} from './registry/routes';
import {createReportRouter} from './reports/routes';
import {createStatementRouter, parseStatementBody} from './statements/routes';

export const createApp = (dependencies: AppDependencies): Express => {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(
    logRequests(dependencies.logger),
    helmet(),
    (_request, response, next) => {
      // Responses hold patient data, which must not reach the phone's HTTP cache.
      response.set('Cache-Control', 'no-store');
      next();
    },
  );

  // Public routes.
  app.get('/health', (_request, response) => {
    response.json({status: 'ok'});
  });
  app.use(createSignInRouter(dependencies));

  // Routes that need a signed-in user.
  app.use(
    requireSession(dependencies),
    limitByUser(dependencies.rateLimits.requests),
  );
  app.use('/imports', parseStatementBody);
  app.use(express.json());
  app.use(createSessionRouter(dependencies));
  app.use(createAccountRouter(dependencies));

  // Routes that also need membership of the organization in X-Organization-Id.
  app.use(requireMembership(dependencies));
  app.use(createOrganizationRouter(dependencies));
  app.use(createRegistryRouter(dependencies));
  app.use(createGuideRouter(dependencies));
  app.use(createAttachmentRouter(dependencies));
  app.use(createLedgerRouter(dependencies));
  app.use(createStatementRouter(dependencies));
  app.use(createReportRouter(dependencies));

  app.use(() => {
    throw new AppError('not_found');
  });
  app.use(handleError);
  return app;
};
