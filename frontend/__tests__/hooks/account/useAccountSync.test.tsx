import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useAccountSync } from '../../../src/hooks/account/useAccountSync';
import { useEntitlementStore } from '../../../src/stores/entitlementStore';
import {
  createFakeAuth,
  createFakeEntitlements,
  createFakeUpdates,
  FREE_ENTITLEMENT,
} from '../../support/fakeAccountServices';
import { createFakeServices } from '../../support/fakeServices';
import { renderWithServices } from '../../support/renderWithServices';

const AccountSync = () => {
  useAccountSync();
  return null;
};

const renderSync = (entitlement = FREE_ENTITLEMENT) =>
  renderWithServices(
    <AccountSync />,
    createFakeServices({
      auth: createFakeAuth('camille@example.org'),
      content: { fetchRelease: jest.fn(async () => null) },
      entitlements: createFakeEntitlements(entitlement),
      updates: createFakeUpdates(),
    })
  );

const changeAppState = state =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

it('downloads the content within 30 seconds of a publication', async () => {
  const { content, updates } = await renderSync();

  updates.emit('content.published');
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(content.fetchRelease).toHaveBeenCalledTimes(1);
});

it('refetches the entitlement on its hint', async () => {
  const { entitlements, updates } = await renderSync();
  entitlements.fetchEntitlement.mockResolvedValue({ ...FREE_ENTITLEMENT, topicsUsed: 4 });

  await act(async () => updates.emit('entitlement.changed'));

  expect(useEntitlementStore.getState().topicsUsed).toBe(4);
});

it('holds no socket in the background', async () => {
  const { updates } = await renderSync();

  await changeAppState('background');

  expect(updates.listeners.size).toBe(0);
});

it('refetches the content on its return to the foreground', async () => {
  const { content } = await renderSync();
  await changeAppState('background');

  await changeAppState('active');

  expect(content.fetchRelease).toHaveBeenCalledTimes(1);
});

it('drops the account’s plan at sign-out, even offline', async () => {
  const pass = { ...FREE_ENTITLEMENT, plan: 'pass7', expiresAt: '2027-01-12T09:00:00Z' };
  const { auth, entitlements } = await renderSync(pass);
  entitlements.fetchEntitlement.mockRejectedValue(new Error('offline'));

  await act(() => auth.signOut());

  expect(useEntitlementStore.getState().plan).toBe('free');
});
