import { act, fireEvent, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { AppState, TextInput } from 'react-native';

import LockGate from '../../../src/components/lock/LockGate';
import LockSetting from '../../../src/components/lock/LockSetting';
import { setLockEnabled, useLockStore } from '../../../src/stores/lockStore';
import { createFakeLock } from '../../support/fakeLock';
import { createFakeServices } from '../../support/fakeServices';
import { renderWithServices } from '../../support/renderWithServices';

const listeners = new Set();

const changeAppState = state => act(async () => listeners.forEach(listener => listener(state)));
const queryContent = () => screen.queryByLabelText('Notes');

const renderGate = async (result, isEnabled = true) => {
  setLockEnabled(isEnabled);
  const deviceLock = createFakeLock(result);
  await renderWithServices(
    <LockGate>
      <TextInput aria-label="Notes" />
    </LockGate>,
    createFakeServices({ deviceLock, clock: { getCurrentTime: () => DateTime.now() } })
  );
  return deviceLock;
};

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

describe('LockGate', () => {
  it('never prompts while the lock is off', async () => {
    const deviceLock = await renderGate('cancelled', false);

    await changeAppState('background');
    await changeAppState('active');

    expect(deviceLock.authenticate).not.toHaveBeenCalled();
    expect(queryContent()).toBeOnTheScreen();
  });

  it('hides the app from screen readers at launch until the owner authenticates', async () => {
    await renderGate('cancelled');

    expect(queryContent()).toBeNull();
    expect(screen.getByRole('button', { name: 'Déverrouiller' })).toBeOnTheScreen();
  });

  it('locks in the background and prompts on return', async () => {
    const deviceLock = await renderGate('success');

    await changeAppState('background');
    expect(queryContent()).toBeNull();
    await changeAppState('active');

    expect(deviceLock.authenticate).toHaveBeenCalledTimes(2);
    expect(queryContent()).toBeOnTheScreen();
  });

  it('covers an inactive app without a new prompt', async () => {
    const deviceLock = await renderGate('success');

    await changeAppState('inactive');
    expect(queryContent()).toBeNull();
    await changeAppState('active');

    expect(deviceLock.authenticate).toHaveBeenCalledTimes(1);
    expect(queryContent()).toBeOnTheScreen();
  });

  it.each([
    ['success', true],
    ['cancelled', false],
  ])('does not loop when a passcode screen ends in %s', async (result, isContentShown) => {
    const deviceLock = await renderGate('cancelled');
    let closePrompt;
    deviceLock.authenticate.mockReturnValue(new Promise(resolve => (closePrompt = resolve)));

    fireEvent.press(screen.getByRole('button', { name: 'Déverrouiller' }));
    await changeAppState('background');
    await act(async () => closePrompt(result));
    await changeAppState('active');

    expect(deviceLock.authenticate).toHaveBeenCalledTimes(2);
    expect(queryContent() !== null).toBe(isContentShown);
  });

  it.each([
    [30, 1],
    [61, 2],
    [-5, 2],
  ])('after %i seconds in the camera, has prompted %i times', async (seconds, promptCount) => {
    const deviceLock = await renderGate('success');
    deviceLock.isPausedBySystemScreen.mockReturnValue(true);

    await changeAppState('background');
    expect(queryContent()).toBeNull();
    jest.setSystemTime(Date.now() + seconds * 1000);
    await changeAppState('active');

    expect(deviceLock.authenticate).toHaveBeenCalledTimes(promptCount);
    expect(queryContent()).toBeOnTheScreen();
  });

  it('blocks screen capture until the lock is turned off', async () => {
    const deviceLock = await renderGate('success');

    await act(async () => setLockEnabled(false));

    expect(deviceLock.setScreenCaptureBlocked.mock.calls).toEqual([[true], [false]]);
  });

  it('opens and turns the lock off once the phone has no passcode', async () => {
    await renderGate('unsecured');

    expect(queryContent()).toBeOnTheScreen();
    expect(useLockStore.getState().isEnabled).toBe(false);
  });
});

describe('LockSetting', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
    ['unsecured', false],
  ])('after a prompt that ends in %s, sets isEnabled to %s', async (result, isEnabled) => {
    setLockEnabled(false);
    const services = createFakeServices({ deviceLock: createFakeLock(result) });
    await renderWithServices(<LockSetting />, services);

    await act(async () => fireEvent.press(screen.getByText('Verrouiller Pécule')));

    expect(useLockStore.getState().isEnabled).toBe(isEnabled);
  });
});
