import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import pinoHttp from 'pino-http';

/** Logs method, path, status and duration. Headers, query strings and bodies hold tokens and patient data. */
export const logRequests = (logger: Logger): RequestHandler =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    serializers: {
      req: (request: Request) => ({method: request.method, path: request.path}),
      res: (response: Response) => ({status: response.statusCode}),
      err: (error: NodeJS.ErrnoException) => ({
        code: error.code,
        stack: error.stack,
      }),
    },
  });
