import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
} from 'jose';
import {computeSha256} from '../../server/src/hash';

export const DEV_CLIENT_ID = 'guiara-development';

const ID_TOKEN_LIFETIME_SECONDS = 3600;

/** The stable `sub` claim of a development account. */
export const getSubject = (email: string): string =>
  computeSha256(email.toLowerCase()).slice(0, 21);

/** Stands in for Google: it signs ID tokens with a key pair generated at start-up. */
export const createIdentityProvider = async () => {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  return {
    keys: createLocalJWKSet({keys: [await exportJWK(publicKey)]}),
    signIdToken: (claims: JWTPayload & {email: string}) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: DEV_CLIENT_ID,
        sub: getSubject(claims.email),
        exp: Math.floor(Date.now() / 1000) + ID_TOKEN_LIFETIME_SECONDS,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256'})
        .sign(privateKey),
  };
};
