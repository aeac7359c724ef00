import type {z} from 'zod';
import {
  AppError,
  createErrorDetail,
  type ErrorCode,
  type ErrorDetail,
  type ErrorParams,
} from '../errors';

/** Builds the options of a zod refinement that fails with the error `code`. */
export const failWith = (code: ErrorCode, values?: ErrorParams) => ({
  params: {code, values},
  abort: true,
});

export const describeIssue = (
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): ErrorDetail => {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return createErrorDetail('required');
  }
  if (issue.code === 'custom' && issue.params) {
    return createErrorDetail(issue.params.code, issue.params.values);
  }
  if (issue.code === 'too_big' && issue.origin !== 'number') {
    return createErrorDetail(
      issue.origin === 'array' ? 'too_many' : 'too_long',
      {max: Number(issue.maximum)},
    );
  }
  return createErrorDetail('invalid');
};

/** Parses `input`, or throws an AppError with one entry for each invalid field. */
export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(input ?? {}, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const {issues} = result.error;
  const {code, params} = describeIssue(issues[0]);
  throw new AppError(
    code,
    params,
    Object.fromEntries(
      issues.map(issue => [issue.path.join('.'), describeIssue(issue)]),
    ),
  );
};
