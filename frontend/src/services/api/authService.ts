import type { AxiosInstance } from 'axios';

import type { components } from '../../generated/api';
import type { Credentials } from './credentials';
import { formatAuthorization } from './httpClient';

type Schemas = components['schemas'];

export const createAuthService = (httpClient: AxiosInstance, credentials: Credentials) => ({
  /** Resolves to null when signed out. */
  async getEmail(): Promise<string | null> {
    return (await credentials.getSession())?.email ?? null;
  },

  /** Reports sign-in, sign-out and the expiry of the session. Returns the unsubscribe function. */
  subscribeToEmail: (listener: (email: string | null) => void): (() => void) =>
    credentials.subscribe(session => listener(session?.email ?? null)),

  async requestCode(body: Schemas['CodeRequest']): Promise<void> {
    await httpClient.post('/auth/request-code', body);
  },

  async signIn(body: Schemas['SignInRequest']): Promise<void> {
    const { data } = await httpClient.post<Schemas['Session']>('/auth/verify', body);
    await credentials.setSession({ token: data.token, email: body.email });
  },

  /** Works offline: a token that the server could not delete expires there unused. */
  async signOut(): Promise<void> {
    const session = await credentials.getSession();
    if (session === null) return;

    await credentials.setSession(null);
    const headers = { Authorization: formatAuthorization(session.token) };
    httpClient.post('/auth/logout', undefined, { headers }).catch(() => {});
  },

  async deleteAccount(): Promise<void> {
    await httpClient.delete('/account');
    await credentials.setSession(null);
  },
});
