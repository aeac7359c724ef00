import type {ErrorBody} from '../../../domain/errors';
import {deleteOrganization} from '../organizations/deleteOrganization';
import {STATEMENT_JOBS} from '../statements/jobs';

/** The operations that run on the worker thread. Each takes `(db, scope, input)`. */
export const JOBS = {...STATEMENT_JOBS, deleteOrganization};

export type JobName = keyof typeof JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[2];
export type JobResult<Name extends JobName> = ReturnType<(typeof JOBS)[Name]>;

/** An AppError is returned as data because structured cloning drops an Error's own properties. */
export type JobOutcome<Result> = {result: Result} | {error: ErrorBody};
