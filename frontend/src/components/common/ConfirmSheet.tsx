import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a destructive action; `children` lists what it deletes. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: Props) => {
  const { t } = useTranslation();

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      {children}
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="tertiary" label={t('actions.cancel')} onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
