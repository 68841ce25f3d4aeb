import { createApiServices } from '../../../src/services/api/createApiServices';
import { FREE_ENTITLEMENT } from '../../support/fakeAccountServices';
import { installFakeHttpServer } from '../../support/fakeHttpServer';
import { createMemoryStorage } from '../../support/fakeServices';

const SIGN_IN = { email: 'camille@example.org', code: '123456' };
const INVALID_TOKEN = { status: 401, body: { code: 'invalid_token', message: '' } };

const acceptRequest = ({ url }) => ({
  body: url === '/auth/verify' ? { token: 'token-1' } : FREE_ENTITLEMENT,
});

const createPhone = () => {
  let idCount = 0;
  return {
    apiUrl: 'https://api.test',
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    generateId: () => `id-${++idCount}`,
  };
};

const launchApp = (respond = acceptRequest, phone = createPhone()) => {
  const requests = installFakeHttpServer(respond);
  return { requests, ...createApiServices(phone) };
};

const launchSignedIn = async (respond, phone = createPhone()) => {
  await launchApp(acceptRequest, phone).auth.signIn(SIGN_IN);
  return launchApp(respond, phone);
};

describe('installation ID', () => {
  it('is the same for simultaneous first requests and after a restart', async () => {
    const phone = createPhone();
    const first = launchApp(acceptRequest, phone);
    await Promise.all([first.entitlements.fetchEntitlement(), first.auth.requestCode(SIGN_IN)]);
    const second = launchApp(acceptRequest, phone);

    await second.entitlements.fetchEntitlement();

    const requests = [...first.requests, ...second.requests];
    expect(requests.map(({ headers }) => headers['X-Installation-Id'])).toEqual([
      'id-1',
      'id-1',
      'id-1',
    ]);
  });

  it('is not replaced when the keychain fails once', async () => {
    const phone = createPhone();
    phone.secureStorage.values.set('pecule.installationId', 'stored-id');
    jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    const { entitlements, requests } = launchApp(acceptRequest, phone);
    await entitlements.fetchEntitlement().catch(() => {});

    await entitlements.fetchEntitlement();

    expect(requests.map(({ headers }) => headers['X-Installation-Id'])).toEqual(['stored-id']);
  });
});

describe('session', () => {
  it('sends its token after a restart', async () => {
    const { entitlements, requests } = await launchSignedIn();

    await entitlements.fetchEntitlement();

    expect(requests[0].headers.Authorization).toBe('Bearer token-1');
  });

  it('keeps its token out of ordinary storage', async () => {
    const phone = createPhone();

    await launchSignedIn(acceptRequest, phone);

    expect([...phone.storage.values.values()].join()).not.toContain('token-1');
  });

  it('ends at a reinstall that leaves the keychain intact', async () => {
    const phone = createPhone();
    await launchSignedIn(acceptRequest, phone);

    const { auth } = launchApp(acceptRequest, { ...phone, storage: createMemoryStorage() });

    expect(await auth.getEmail()).toBeNull();
  });

  it('continues signed out when its token is refused', async () => {
    const { auth, entitlements } = await launchSignedIn(request =>
      request.headers.Authorization ? INVALID_TOKEN : acceptRequest(request)
    );

    expect(await entitlements.fetchEntitlement()).toEqual(FREE_ENTITLEMENT);
    expect(await auth.getEmail()).toBeNull();
  });

  it('does not report a deletion that the server refused', async () => {
    const { auth } = await launchSignedIn(() => INVALID_TOKEN);

    await expect(auth.deleteAccount()).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('ends offline, after one attempt to delete its token', async () => {
    const { auth, requests } = await launchSignedIn(() => null);

    await auth.signOut();
    await jest.runAllTimersAsync();

    expect(await auth.getEmail()).toBeNull();
    expect(requests).toMatchObject([
      { url: '/auth/logout', headers: { Authorization: 'Bearer token-1' } },
    ]);
  });

  it('is not sent with a content request', async () => {
    const { content, requests } = await launchSignedIn(() => ({ status: 304 }));

    await content.fetchRelease('2027-01-10.1');

    expect(JSON.stringify(requests)).not.toMatch(/token-1|id-1/);
  });
});

describe('errors', () => {
  it.each([
    ['no network', null],
    ['a server error', { status: 500, body: { code: 'server_error' } }],
    ['a database outage', { status: 503, body: { code: 'service_unavailable' } }],
    ['a proxy page', { status: 502, body: '<html>Bad Gateway</html>' }],
    ['a truncated body', { body: '{"plan": "fr' }],
    ['a body of another shape', { body: { portal: true } }],
  ])('%s gives connection_needed', async (_, reply) => {
    const { entitlements } = launchApp(() => reply);

    await expect(entitlements.fetchEntitlement()).rejects.toMatchObject({
      code: 'connection_needed',
    });
  });

  it('carries the code and the delay of a rate limit', async () => {
    const { auth } = launchApp(() => ({
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': '40' },
    }));

    await expect(auth.requestCode(SIGN_IN)).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 40,
    });
  });
});
