import { useTranslation } from 'react-i18next';

import type { Procedure } from '../../domain/procedures/procedure';
import { useToast } from '../../hooks/useToast';
import { deleteAgencyCase } from '../../stores/followUpStore';
import { deleteProcedure } from '../../stores/procedureStore';
import ConfirmSheet from '../common/ConfirmSheet';

interface Props {
  procedure: Procedure;
  onDeleted: () => void;
  onClose: () => void;
}

const DeleteProcedureSheet = ({ procedure, onDeleted, onClose }: Props) => {
  const { t } = useTranslation(['tracker', 'common']);
  const showToast = useToast();

  const handleConfirm = () => {
    onDeleted();
    deleteProcedure(procedure.id);
    deleteAgencyCase(procedure.claimId);
    showToast(t('delete.done'));
  };

  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.message', { title: procedure.title })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DeleteProcedureSheet;
