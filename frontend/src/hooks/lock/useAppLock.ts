import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { setLockEnabled, useLockStore } from '../../stores/lockStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface AppLock {
  /** `covered`: the app is under a system screen or in the iOS switcher, and needs no prompt. */
  status: 'open' | 'covered' | 'locked';
  hasFailed: boolean;
  unlock: () => void;
}

/** The user can leave the phone from a share sheet or the camera, so a longer stay locks. */
const SYSTEM_SCREEN_TIMEOUT_MS = 60_000;

export const useAppLock = (): AppLock => {
  const { t } = useTranslation('lock');
  const { clock, deviceLock } = useServices();
  const showToast = useToast();
  const isEnabled = useLockStore(state => state.isEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptDue = useRef(isEnabled);
  const isPromptOpen = useRef(false);
  const pauseTimeMs = useRef<number | null>(null);

  const unlock = async (): Promise<void> => {
    if (isPromptOpen.current) return;
    isPromptDue.current = false;
    isPromptOpen.current = true;
    const result = await deviceLock.authenticate(t('prompts.unlock'));
    isPromptOpen.current = false;

    setHasFailed(result === 'failed');
    // Removing the phone's passcode requires knowing it, so this lets no stranger in.
    if (result === 'unsecured') {
      setLockEnabled(false);
      showToast(t('turnedOffUnsecured'));
    }
    if (result === 'success' || result === 'unsecured') setIsLocked(false);
  };

  const promptIfDue = useEffectEvent(() => {
    if (isPromptDue.current) void unlock();
  });

  const lock = (): void => {
    Keyboard.dismiss();
    setIsLocked(true);
    // Android's passcode screen sends the app to the background: prompting again would loop.
    if (!isPromptOpen.current) isPromptDue.current = true;
  };

  const handleAppState = useEffectEvent((state: AppStateStatus) => {
    setIsActive(state === 'active');
    if (!isEnabled) return;

    const timeMs = clock.getCurrentTime().toMillis();
    if (state === 'background') {
      if (deviceLock.isPausedBySystemScreen()) pauseTimeMs.current = timeMs;
      else lock();
    } else if (pauseTimeMs.current !== null) {
      const pauseDurationMs = timeMs - pauseTimeMs.current;
      pauseTimeMs.current = null;
      // A negative duration means that the phone's clock was set back.
      if (pauseDurationMs < 0 || pauseDurationMs > SYSTEM_SCREEN_TIMEOUT_MS) lock();
    }
  });

  useEffect(() => {
    if (AppState.currentState === 'active') promptIfDue();
    const subscription = AppState.addEventListener('change', state => {
      handleAppState(state);
      if (state === 'active') promptIfDue();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isEnabled) return;
    deviceLock.setScreenCaptureBlocked(true);
    return () => deviceLock.setScreenCaptureBlocked(false);
  }, [deviceLock, isEnabled]);

  const unlockedStatus = isEnabled && !isActive ? 'covered' : 'open';
  return { status: isLocked ? 'locked' : unlockedStatus, hasFailed, unlock };
};
