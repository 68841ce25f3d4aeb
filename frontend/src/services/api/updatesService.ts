import type { Credentials } from './credentials';

/** `reconnected` and `refused` are the socket's own: hints may have been missed, or the token ended. */
export type UpdateEvent = 'content.published' | 'entitlement.changed' | 'reconnected' | 'refused';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The random half spreads the reconnections of all phones after a server restart. */
const computeRetryDelay = (failureCount: number): number =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) *
  (0.5 + Math.random() / 2);

export const createUpdatesService = (apiUrl: string, credentials: Credentials) => ({
  /** Keeps a socket open until the returned function is called. */
  subscribe(onEvent: (event: UpdateEvent) => void): () => void {
    let socket: WebSocket;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    const sendCredentials = async (openSocket: WebSocket): Promise<void> => {
      try {
        const installationId = await credentials.getInstallationId();
        const session = await credentials.getSession();
        openSocket.send(JSON.stringify({ installationId, token: session?.token }));
      } catch {
        openSocket.close();
      }
    };

    const handleMessage = (message: MessageEvent<string>): void => {
      const { type } = JSON.parse(message.data);
      if (type === 'content.published' || type === 'entitlement.changed') onEvent(type);
      if (type !== 'ready') return;
      if (failureCount > 0) onEvent('reconnected');
      failureCount = 0;
    };

    const handleClose = ({ code }: CloseEvent): void => {
      retryTimer = setTimeout(connect, computeRetryDelay(failureCount++));
      if (code === UNAUTHORIZED_CLOSE_CODE) onEvent('refused');
    };

    const connect = (): void => {
      const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/updates`);
      newSocket.onopen = () => sendCredentials(newSocket);
      newSocket.onmessage = handleMessage;
      newSocket.onclose = handleClose;
      socket = newSocket;
    };

    connect();
    return () => {
      clearTimeout(retryTimer);
      socket.onclose = null;
      socket.onmessage = null;
      socket.close();
    };
  },
});
