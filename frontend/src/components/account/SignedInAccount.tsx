import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ApiError } from '../../services/api/apiError';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import IconLine from '../common/IconLine';
import ListRow from '../common/ListRow';
import RequestErrorBanner from '../common/RequestErrorBanner';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import PlanSection from './PlanSection';

interface Props {
  email: string;
  /** The session had expired: this component is unmounted, and the account still exists. */
  onDeletionRefused: () => void;
}

const SignedInAccount = ({ email, onDeletionRefused }: Props) => {
  const { t } = useTranslation('account');
  const { auth } = useServices();
  const showToast = useToast();
  const { pendingName, failure, runRequest, clearFailure } = useRequest<'signOut' | 'deletion'>();
  const [isConfirming, setIsConfirming] = useState(false);

  const signOut = () =>
    runRequest('signOut', async () => {
      await auth.signOut();
      showToast(t('session.signedOut'));
    });

  const deleteAccount = () =>
    runRequest('deletion', async () => {
      try {
        await auth.deleteAccount();
        showToast(t('deletion.success'));
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'invalid_token')) throw error;
        onDeletionRefused();
      }
    });

  const toggleConfirmation = (isOpen: boolean) => {
    clearFailure();
    setIsConfirming(isOpen);
  };

  const errorBanner = failure && (
    <RequestErrorBanner error={failure.error} onRetry={failure.retry} />
  );

  return (
    <Screen title={t('title')}>
      <View style={styles.group}>
        <RowGroup>
          <ListRow icon="user" title={email} caption={t('session.emailCaption')} />
        </RowGroup>
        <PlanSection />
      </View>
      <View style={styles.group}>
        {!isConfirming && errorBanner}
        <Button variant="secondary" icon="log-out" label={t('session.signOut')} onPress={signOut} />
        <Button
          variant="danger"
          icon="trash-2"
          label={t('deletion.open')}
          onPress={() => toggleConfirmation(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          isBusy={pendingName === 'deletion'}
          onConfirm={deleteAccount}
          onClose={() => toggleConfirmation(false)}
        >
          <IconLine icon="credit-card" isCaption text={t('deletion.subscription')} />
          <IconLine icon="rotate-ccw" isCaption text={t('deletion.purchases')} />
          <IconLine icon="smartphone" isCaption text={t('deletion.file')} />
          {errorBanner}
        </ConfirmSheet>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ group: { gap: spacing.md } });

export default SignedInAccount;
