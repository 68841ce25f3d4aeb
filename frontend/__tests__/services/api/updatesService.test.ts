import { createUpdatesService } from '../../../src/services/api/updatesService';

const credentials = {
  getInstallationId: async () => 'installation-1',
  getSession: async () => ({ token: 'token-1', email: 'camille@example.org' }),
};

const subscribe = () => {
  const sockets = [];
  const events = [];
  global.WebSocket = function (url) {
    const socket = { url, send: jest.fn(), close: jest.fn() };
    socket.receive = type => socket.onmessage({ data: JSON.stringify({ type }) });
    sockets.push(socket);
    return socket;
  };
  const service = createUpdatesService('https://api.test', credentials);
  return { sockets, events, unsubscribe: service.subscribe(event => events.push(event)) };
};

afterEach(() => jest.clearAllTimers());

it('sends the credentials in the first message, not in the URL', async () => {
  const [socket] = subscribe().sockets;

  await socket.onopen();

  expect(socket.url).toBe('wss://api.test/updates');
  expect(socket.send).toHaveBeenCalledWith('{"installationId":"installation-1","token":"token-1"}');
});

it('reports the known hints only', () => {
  const { sockets, events } = subscribe();

  ['ready', 'content.published', 'future.hint'].forEach(sockets[0].receive);

  expect(events).toEqual(['content.published']);
});

it('reports a reconnection', () => {
  const { sockets, events } = subscribe();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(2000);
  sockets[1].receive('ready');

  expect(events).toEqual(['reconnected']);
});

it('reports refused credentials', () => {
  const { sockets, events } = subscribe();

  sockets[0].onclose({ code: 4401 });

  expect(events).toEqual(['refused']);
});

it('waits between 30 and 60 seconds after repeated failures', () => {
  const { sockets } = subscribe();
  for (let index = 0; index < 10; index++) {
    sockets[index].onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
  }

  sockets[10].onclose({ code: 1006 });

  jest.advanceTimersByTime(29_999);
  expect(sockets).toHaveLength(11);
  jest.advanceTimersByTime(30_001);
  expect(sockets).toHaveLength(12);
});

it('stops reconnecting once unsubscribed', () => {
  const { sockets, unsubscribe } = subscribe();
  sockets[0].onclose({ code: 1006 });

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
