import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Claim } from '../../domain/claims/claim';
import { useClaimProcedure } from '../../hooks/claims/useClaimProcedure';
import { useToast } from '../../hooks/useToast';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';

interface Props {
  claim: Claim | undefined;
  hasDraft: boolean;
  onDiscardDraft: () => void;
}

/** The destructive actions of the claim form, each behind a confirmation. */
const ClaimFormActions = ({ claim, hasDraft, onDiscardDraft }: Props) => {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const showToast = useToast();
  const { deleteClaimAndProcedure } = useClaimProcedure(claim?.id);
  const [action, setAction] = useState<'reset' | 'revert' | 'delete' | null>(null);
  const discardAction = claim ? 'revert' : 'reset';

  const handleConfirm = () => {
    setAction(null);
    if (action !== 'delete' || !claim) return onDiscardDraft();
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'MoneyOwed' }] });
    deleteClaimAndProcedure(claim);
    showToast(t('saved.deleted'));
  };

  return (
    <>
      {hasDraft && (
        <Button
          variant="tertiary"
          label={t(`confirm.${discardAction}.action`)}
          onPress={() => setAction(discardAction)}
        />
      )}
      {claim && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t('confirm.delete.action')}
          onPress={() => setAction('delete')}
        />
      )}
      {action && (
        <ConfirmSheet
          title={t(`confirm.${action}.title`)}
          message={t(`confirm.${action}.message`)}
          confirmLabel={t(`confirm.${action}.action`)}
          onConfirm={handleConfirm}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
};

export default ClaimFormActions;
