import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { enableReminders, syncReminders, useReminderStore } from '../../stores/reminderStore';
import Banner from '../common/Banner';
import PermissionSheet from '../common/PermissionSheet';

/** Explains why reminders will not fire, and renders nothing when they will. */
const ReminderStatusBanner = () => {
  const { t } = useTranslation(['tracker', 'common']);
  const services = useServices();
  const { hasPermission, failedDeadlineIds } = useReminderStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (failedDeadlineIds.length > 0) {
    return (
      <Banner
        tone="danger"
        title={t('deadlines.failed')}
        message={t('failure.message')}
        action={{ label: t('common:actions.retry'), onPress: () => syncReminders(services) }}
      />
    );
  }
  if (hasPermission !== false) return null;

  const handleEnable = async () => setIsSheetOpen(!(await enableReminders(services)));

  return (
    <>
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('permission.title')}
        message={t('permission.message')}
        action={{ label: t('permission.action'), onPress: handleEnable }}
      />
      {isSheetOpen && (
        <PermissionSheet
          title={t('permission.sheetTitle')}
          reason={t('permission.reason')}
          alternativeLabel={t('permission.alternative')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ReminderStatusBanner;
