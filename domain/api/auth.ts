import {z} from 'zod';
import {createTextSchema, idSchema} from './common';

export const googleSignInSchema = z.object({idToken: createTextSchema(8192)});
export const refreshSchema = z.object({
  refreshToken: createTextSchema(200),
  /** A random id with which the request can be repeated until its new tokens are first used. */
  requestId: idSchema.optional(),
});

export type RefreshInput = z.output<typeof refreshSchema>;

export interface User {
  id: string;
  email: string;
  name: string;
}

export interface SessionTokens {
  sessionToken: string;
  refreshToken: string;
}

export interface Session extends SessionTokens {
  user: User;
}

/** What a device stores for its session. */
export interface Tokens extends SessionTokens {
  /** The `requestId` of every attempt to redeem `refreshToken`. */
  refreshRequestId: string;
}
