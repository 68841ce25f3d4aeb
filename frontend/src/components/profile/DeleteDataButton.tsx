import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { deleteAllData, type DataKind } from '../../stores/deleteAllData';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import IconLine from '../common/IconLine';

const DATA_KINDS: DataKind[] = ['records', 'reminders', 'files'];

const DeleteDataButton = () => {
  const { t } = useTranslation('profile');
  const services = useServices();
  const showToast = useToast();
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleting'>('closed');
  const [remainingKinds, setRemainingKinds] = useState<DataKind[]>([]);

  const handleConfirm = async () => {
    setStep('deleting');
    const kinds = await deleteAllData(services);
    setRemainingKinds(kinds);
    setStep(kinds.length > 0 ? 'confirming' : 'closed');
    if (kinds.length === 0) showToast(t('deletion.done'));
  };

  return (
    <>
      <Button
        variant="danger"
        icon="trash-2"
        label={t('deletion.open')}
        onPress={() => setStep('confirming')}
      />
      {step !== 'closed' && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          isBusy={step === 'deleting'}
          onConfirm={handleConfirm}
          onClose={() => setStep('closed')}
        >
          {DATA_KINDS.map(kind => (
            <IconLine key={kind} icon="x" iconColor="danger" text={t(`deletion.kinds.${kind}`)} />
          ))}
          {remainingKinds.length > 0 && (
            <Banner
              tone="danger"
              title={t('deletion.failed')}
              message={remainingKinds.map(kind => t(`deletion.kinds.${kind}`)).join('\n')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
};

export default DeleteDataButton;
