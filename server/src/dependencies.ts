import type {Logger} from 'pino';
import type {IdTokenVerifier} from './auth/idToken';
import type {Database} from './database/database';
import type {GuideReader} from './extraction/guideReader';
import type {RateLimits} from './http/rateLimits';
import type {Mailer} from './mail/mailer';

/** Everything that the Express app receives from its entry point. */
export interface AppDependencies {
  database: Database;
  verifyIdToken: IdTokenVerifier;
  mailer: Mailer;
  guideReader: GuideReader;
  getCurrentTime: () => Date;
  logger: Logger;
  /** Holds one subdirectory of photos for each organization, named by its UUID. */
  mediaDirectory: string;
  rateLimits: RateLimits;
  trustedProxyCount: number;
}
