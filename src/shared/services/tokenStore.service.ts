import type {Tokens} from '../../../domain/api/auth';

export interface TokenStore {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
