import type { KeyValueStorage } from '../services';

export interface Session {
  token: string;
  email: string;
}

export interface CredentialDependencies {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  generateId: () => string;
}

type SessionListener = (session: Session | null) => void;

const INSTALLATION_ID_KEY = 'pecule.installationId';
const SESSION_KEY = 'pecule.session';
/** The iOS keychain survives an uninstall and this marker does not, so a reinstall signs out. */
const SESSION_MARKER_KEY = 'pecule:hasSession';

/** Shares one result between callers, and loads again after a failure such as a locked keychain. */
const memoizeSuccess = <Value>(load: () => Promise<Value>): (() => Promise<Value>) => {
  let result: Promise<Value> | null = null;
  return () =>
    (result ??= load().catch(error => {
      result = null;
      throw error;
    }));
};

/** The installation ID and the session, kept in the keychain. */
export const createCredentials = ({
  storage,
  secureStorage,
  generateId,
}: CredentialDependencies) => {
  const listeners = new Set<SessionListener>();

  const getInstallationId = memoizeSuccess(async () => {
    const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) return storedId;

    const id = generateId();
    await secureStorage.setItem(INSTALLATION_ID_KEY, id);
    return id;
  });

  let getSession = memoizeSuccess(async (): Promise<Session | null> => {
    if ((await storage.getItem(SESSION_MARKER_KEY)) === null) {
      await secureStorage.removeItem(SESSION_KEY);
    }
    return JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? 'null');
  });

  const setSession = async (session: Session | null): Promise<void> => {
    if (session) {
      await storage.setItem(SESSION_MARKER_KEY, 'true');
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    } else {
      await secureStorage.removeItem(SESSION_KEY);
    }
    getSession = async () => session;
    listeners.forEach(listener => listener(session));
  };

  return {
    getInstallationId,
    getSession: () => getSession(),
    setSession,
    subscribe(listener: SessionListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export type Credentials = ReturnType<typeof createCredentials>;
