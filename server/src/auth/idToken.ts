import {errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {z} from 'zod';
import type {User} from '../../../domain/api/auth';
import {AppError} from '../../../domain/errors';

export type IdTokenVerifier = (idToken: string) => Promise<User>;

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().min(1).toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().optional(),
});

/** Checks the signature, issuer, audience, expiry and `email_verified` of a Google ID token. */
export const createIdTokenVerifier =
  (keys: JWTVerifyGetKey, clientIds: string[]): IdTokenVerifier =>
  async idToken => {
    try {
      const {payload} = await jwtVerify(idToken, keys, {
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
      });
      const {sub, email, name} = claimsSchema.parse(payload);
      return {id: sub, email, name: name || email};
    } catch (error) {
      const isInvalidToken =
        error instanceof z.ZodError ||
        (error instanceof errors.JOSEError &&
          !(error instanceof errors.JWKSTimeout));
      throw isInvalidToken ? new AppError('unauthenticated') : error;
    }
  };
