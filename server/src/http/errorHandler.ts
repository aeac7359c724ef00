import type {ErrorRequestHandler} from 'express';
import {AppError} from '../../../domain/errors';

/** Express and its body parser attach an HTTP status to the errors that a client causes. */
export const getHttpStatus = (error: unknown): number =>
  error instanceof Object && 'status' in error ? Number(error.status) : 500;

const toAppError = (error: unknown): AppError => {
  if (error instanceof AppError) {
    return error;
  }
  const status = getHttpStatus(error);
  if (status === 413) {
    return new AppError('too_large');
  }
  return new AppError(
    status >= 400 && status < 500 ? 'bad_request' : 'internal',
  );
};

export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, body} = toAppError(error);
  if (status === 500) {
    // pino-http logs `response.err` when the response ends.
    response.err = error;
  }
  response.status(status).json({error: body});
};
