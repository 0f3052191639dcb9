import type { Credentials, Session } from '@library/domain/schemas/member';
import { postJson } from './http';

export const signInWithPassword = (credentials: Credentials): Promise<Session> => postJson('/auth/login', credentials);
