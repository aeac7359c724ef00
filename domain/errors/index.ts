import {ATTACHMENT_ERRORS} from './attachments';
import {GENERAL_ERRORS} from './general';
import {GUIDE_ERRORS} from './guides';
import {ORGANIZATION_ERRORS} from './organizations';
import {STATEMENT_ERRORS} from './statements';

/** Each error code's HTTP status and English message, in i18next template syntax. */
export const ERRORS = {
  ...ATTACHMENT_ERRORS,
  ...GENERAL_ERRORS,
  ...GUIDE_ERRORS,
  ...ORGANIZATION_ERRORS,
  ...STATEMENT_ERRORS,
};

export type ErrorCode = keyof typeof ERRORS;
export type ErrorParams = Record<string, string | number>;

export interface ErrorDetail {
  code: ErrorCode;
  message: string;
  params?: ErrorParams;
}

export interface ErrorBody extends ErrorDetail {
  fields?: Record<string, ErrorDetail>;
}

export const createErrorDetail = (
  code: ErrorCode,
  params?: ErrorParams,
): ErrorDetail => {
  const [, template] = ERRORS[code];
  const message = template.replace(/{{(\w+)[^}]*}}/g, (_, name: string) =>
    String(params?.[name]),
  );
  return {code, message, params};
};

/** An expected failure that the API reports to the client. */
export class AppError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    params?: ErrorParams,
    fields?: ErrorBody['fields'],
  ) {
    super(code);
    [this.status] = ERRORS[code];
    this.body = {...createErrorDetail(code, params), fields};
  }
}

/** Creates an error that a form shows under the field at `path`. */
export const createFieldError = (
  path: string,
  code: ErrorCode,
  params?: ErrorParams,
): AppError =>
  new AppError(code, params, {[path]: createErrorDetail(code, params)});
