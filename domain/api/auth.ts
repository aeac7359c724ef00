import {z} from 'zod';
import {createTextSchema} from './common';

export const googleSignInSchema = z.object({idToken: createTextSchema(8192)});
export const refreshSchema = z.object({refreshToken: createTextSchema(200)});

export interface User {
  id: string;
  email: string;
  name: string;
}

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export interface Session extends Tokens {
  user: User;
}
