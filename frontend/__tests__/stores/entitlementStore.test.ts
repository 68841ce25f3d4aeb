import { ApiError } from '../../src/services/api/apiError';
import {
  purchasePlan,
  recordExhaustedQuota,
  recordUsedTopic,
  refreshEntitlement,
  restorePurchases,
  synchronizePurchases,
  useEntitlementStore,
} from '../../src/stores/entitlementStore';
import { createFakeEntitlements, FREE_ENTITLEMENT } from '../support/fakeAccountServices';
import { createFakeServices } from '../support/fakeServices';

const OFFLINE = new ApiError('connection_needed');
const ACTIVE_PASS = { ...FREE_ENTITLEMENT, plan: 'pass7', expiresAt: '2027-01-12T09:00:00Z' };

const createServices = (entitlement = FREE_ENTITLEMENT) => {
  const services = createFakeServices({ entitlements: createFakeEntitlements(entitlement) });
  jest.spyOn(services.billing, 'purchase');
  return services;
};

beforeEach(() => useEntitlementStore.setState(FREE_ENTITLEMENT));

describe('refreshEntitlement', () => {
  it('keeps the last known plan offline', async () => {
    const services = createServices();
    services.entitlements.fetchEntitlement.mockRejectedValue(OFFLINE);
    useEntitlementStore.setState(ACTIVE_PASS);

    await refreshEntitlement(services);

    expect(useEntitlementStore.getState().plan).toBe('pass7');
  });

  it('ignores a response older than a counted topic', async () => {
    const services = createServices();

    const refresh = refreshEntitlement(services);
    recordUsedTopic(services.clock.getCurrentTime());
    await refresh;

    expect(useEntitlementStore.getState().topicsUsed).toBe(1);
  });
});

it('drops a stale plan when the server reports the quota as exhausted', () => {
  useEntitlementStore.setState(ACTIVE_PASS);

  recordExhaustedQuota(createServices().clock.getCurrentTime());

  expect(useEntitlementStore.getState()).toMatchObject({ plan: 'free', topicsUsed: 5 });
});

describe('purchasePlan', () => {
  it.each([
    ['pass7', '2027-01-17T09:00:00.000Z'],
    ['monthly', '2027-02-10T09:00:00.000Z'],
  ])('grants %s until %s', async (plan, expiresAt) => {
    await purchasePlan(createServices(), plan);

    expect(useEntitlementStore.getState()).toMatchObject({ plan, expiresAt });
  });

  it('charges nothing while the server is unreachable', async () => {
    const services = createServices();
    services.entitlements.fetchEntitlement.mockRejectedValue(OFFLINE);

    await expect(purchasePlan(services, 'pass7')).rejects.toBe(OFFLINE);

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('charges nothing if a plan was bought on another phone', async () => {
    const services = createServices(ACTIVE_PASS);

    await purchasePlan(services, 'monthly');

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('charges once when an interrupted verification is repeated', async () => {
    const services = createServices();
    services.entitlements.verifyReceipt.mockRejectedValueOnce(OFFLINE);
    await purchasePlan(services, 'pass7').catch(() => {});

    expect(await purchasePlan(services, 'pass7')).toBe(true);
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['launch', synchronizePurchases],
  ['restore', restorePurchases],
])('recovers an unverified purchase at %s', async (_, recover) => {
  const services = createServices();
  await services.billing.purchase('pass7');

  await recover(services);

  expect(useEntitlementStore.getState().plan).toBe('pass7');
});
