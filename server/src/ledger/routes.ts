import {Router} from 'express';
import {
  closeDisputeSchema,
  disputeSchema,
  paymentSchema,
  rejectionSchema,
  versionSchema,
  voidSchema,
} from '../../../domain/api/ledger';
import type {AppDependencies} from '../dependencies';
import {createHandlers} from '../http/handlers';
import {
  closeDispute,
  fileDispute,
  reopenDispute,
  withdrawDispute,
} from './disputes';
import {recordPayment, voidPayment} from './payments';
import {acceptLoss, addRejection, voidRejection} from './rejections';

export const createLedgerRouter = ({database}: AppDependencies): Router => {
  const {handleUpdate} = createHandlers(database);
  return Router()
    .post('/guides/:id/payments', handleUpdate(paymentSchema, recordPayment))
    .post('/payments/:id/void', handleUpdate(voidSchema, voidPayment))
    .post('/guides/:id/rejections', handleUpdate(rejectionSchema, addRejection))
    .post('/rejections/:id/void', handleUpdate(voidSchema, voidRejection))
    .post('/rejections/:id/accept', handleUpdate(versionSchema, acceptLoss))
    .post('/rejections/:id/disputes', handleUpdate(disputeSchema, fileDispute))
    .post('/disputes/:id/close', handleUpdate(closeDisputeSchema, closeDispute))
    .post('/disputes/:id/reopen', handleUpdate(versionSchema, reopenDispute))
    .post(
      '/disputes/:id/withdraw',
      handleUpdate(versionSchema, withdrawDispute),
    );
};
