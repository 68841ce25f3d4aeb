import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { setLockEnabled, useLockStore } from '../../stores/lockStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface AppLock {
  /** `covered`: iOS shows the app in its switcher or under a dialog, which needs no new prompt. */
  status: 'open' | 'covered' | 'locked';
  hasFailed: boolean;
  unlock: () => void;
}

export const useAppLock = (): AppLock => {
  const { t } = useTranslation('lock');
  const { deviceLock } = useServices();
  const showToast = useToast();
  const isEnabled = useLockStore(state => state.isEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInactive, setIsInactive] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isPromptDue = useRef(isEnabled);
  const isPromptOpen = useRef(false);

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

  const handleAppState = useEffectEvent((state: AppStateStatus) => {
    setIsInactive(state === 'inactive');
    if (state === 'background' && isEnabled) {
      Keyboard.dismiss();
      setIsLocked(true);
      // Android's passcode screen sends the app to the background: prompting again would loop.
      if (!isPromptOpen.current) isPromptDue.current = true;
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

  const unlockedStatus = isEnabled && isInactive ? 'covered' : 'open';
  return { status: isLocked ? 'locked' : unlockedStatus, hasFailed, unlock };
};
