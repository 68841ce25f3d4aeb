import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { AuthenticationResult } from '../../services/deviceLockService';
import { setLockEnabled, useLockStore } from '../../stores/lockStore';
import Banner from '../common/Banner';
import ChoiceCard from '../common/ChoiceCard';

const LockSetting = () => {
  const { t } = useTranslation('lock');
  const { deviceLock } = useServices();
  const showToast = useToast();
  const { runRequest } = useRequest<'enable'>();
  const isEnabled = useLockStore(state => state.isEnabled);
  const [lastResult, setLastResult] = useState<AuthenticationResult>();

  // One successful prompt proves that the owner will be able to unlock.
  const enableLock = async (): Promise<void> => {
    const result = await deviceLock.authenticate(t('prompts.enable'));
    setLastResult(result);
    if (result !== 'success') return;
    setLockEnabled(true);
    showToast(t('turnedOn'));
  };

  const disableLock = (): void => {
    setLockEnabled(false);
    showToast(t('turnedOff'));
  };

  return (
    <>
      <ChoiceCard
        role="checkbox"
        label={t('setting.label')}
        description={t('setting.description')}
        isSelected={isEnabled}
        onPress={isEnabled ? disableLock : () => runRequest('enable', enableLock)}
      />
      {lastResult === 'unsecured' && <Banner tone="warning" message={t('setting.unsecured')} />}
      {lastResult === 'failed' && <Banner tone="danger" message={t('failed')} />}
    </>
  );
};

export default LockSetting;
