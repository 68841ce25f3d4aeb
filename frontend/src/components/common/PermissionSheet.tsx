import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

interface Props {
  title: string;
  reason: string;
  /** Label of the way to continue without the permission; pressing it closes the sheet. */
  alternativeLabel: string;
  onClose: () => void;
}

const PermissionSheet = ({ title, reason, alternativeLabel, onClose }: Props) => {
  const { t } = useTranslation();
  const { links } = useServices();

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{reason}</AppText>
      <Button icon="settings" label={t('actions.openSettings')} onPress={links.openSettings} />
      <Button variant="tertiary" label={alternativeLabel} onPress={onClose} />
    </Sheet>
  );
};

export default PermissionSheet;
