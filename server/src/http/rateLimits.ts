import type {RequestHandler} from 'express';
import {rateLimit, type Options} from 'express-rate-limit';
import {AppError} from '../../../domain/errors';

/** Requests allowed per minute. */
export interface RateLimits {
  /** For each user, on every authenticated route. */
  requests: number;
  /** For each client address, on sign-in and token refresh. */
  signIn: number;
  /** For each user, on sending and accepting invites. */
  invites: number;
}

export const getRateLimits = (override?: number): RateLimits => ({
  requests: override ?? 1200,
  signIn: override ?? 60,
  invites: override ?? 10,
});

const COMMON_OPTIONS: Partial<Options> = {
  windowMs: 60_000,
  standardHeaders: true,
  legacyHeaders: false,
  handler: (_request, _response, next) => next(new AppError('rate_limited')),
};

export const limitByAddress = (limit: number): RequestHandler =>
  rateLimit({...COMMON_OPTIONS, limit});

export const limitByUser = (limit: number): RequestHandler =>
  rateLimit({
    ...COMMON_OPTIONS,
    limit,
    keyGenerator: request => String(request.actor.userId),
  });
