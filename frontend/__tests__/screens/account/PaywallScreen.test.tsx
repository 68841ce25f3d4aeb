import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/billing.fake';
import PaywallScreen from '../../../src/screens/account/PaywallScreen';
import { createUnavailableBilling } from '../../../src/services/billingService';
import { useEntitlementStore } from '../../../src/stores/entitlementStore';
import { createFakeEntitlements, FREE_ENTITLEMENT } from '../../support/fakeAccountServices';
import { createFakeServices } from '../../support/fakeServices';
import { renderWithServices } from '../../support/renderWithServices';

let billingMode;

const renderPaywall = (overrides = {}) => {
  const services = createFakeServices({ entitlements: createFakeEntitlements() });
  const billing = createFakeBilling(services.clock, () => billingMode);
  return renderWithServices(<PaywallScreen />, { ...services, billing, ...overrides });
};

const press = name => fireEventAsync.press(screen.getByRole('button', { name }));

const buyPass = async () => {
  await fireEventAsync.press(screen.getByRole('radio', { name: /Pass 7 jours/ }));
  await press('Continuer');
};

beforeEach(() => {
  billingMode = 'normal';
  useEntitlementStore.setState(FREE_ENTITLEMENT);
});

it('shows the reset date, and no price or buy button, in the release', async () => {
  await renderPaywall({ billing: createUnavailableBilling() });

  expect(screen.getByText('Les achats ne sont pas encore disponibles')).toBeOnTheScreen();
  expect(screen.getByText(/1er février 2027/)).toBeOnTheScreen();
  expect(screen.queryByText(/€|Continuer$/)).toBeNull();
});

it('preselects no offer', async () => {
  await renderPaywall();

  await press('Continuer');

  expect(screen.getByText('Choisissez une formule pour continuer.')).toBeOnTheScreen();
});

it('sells nothing more after a purchase', async () => {
  await renderPaywall();

  await buyPass();

  expect(screen.getByText('Votre assistant est illimité')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('shows no error after a cancelled purchase', async () => {
  await renderPaywall();
  billingMode = 'cancellation';

  await buyPass();

  expect(screen.getByRole('button', { name: 'Continuer' })).not.toBeBusy();
  expect(screen.queryByText('Réessayer')).toBeNull();
});

it('reports a failed purchase', async () => {
  await renderPaywall();
  billingMode = 'failure';

  await buyPass();

  expect(screen.getByText(/n’a pas répondu/)).toBeOnTheScreen();
});

it('buys once when the button is pressed twice on a slow store', async () => {
  const { entitlements } = await renderPaywall();
  billingMode = 'slow';

  await buyPass();
  await press('Continuer');
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(entitlements.verifyReceipt).toHaveBeenCalledTimes(1);
});

it('loads the offers again after a failure', async () => {
  billingMode = 'failure';
  await renderPaywall();
  billingMode = 'normal';

  await press('Réessayer');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('returns to the offers when the pass expires on screen', async () => {
  const { clock } = await renderPaywall();
  await buyPass();
  const expiry = clock.getCurrentTime().plus({ days: 7 });

  clock.getCurrentTime = () => expiry;
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
