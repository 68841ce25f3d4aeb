import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { restorePurchases } from '../../stores/entitlementStore';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../styles/tokens';
import Banner from '../common/Banner';
import Button from '../common/Button';
import RequestErrorBanner from '../common/RequestErrorBanner';

/** The restore button, under the outcome of its last attempt. */
const RestoreButton = () => {
  const { t } = useTranslation('account');
  const services = useServices();
  const showToast = useToast();
  const isSignedIn = useSessionStore(state => state.email !== null);
  const { pendingName, failure, runRequest } = useRequest<'restore'>();
  const [isEmpty, setIsEmpty] = useState(false);

  const restore = () =>
    runRequest('restore', async () => {
      setIsEmpty(false);
      if (await restorePurchases(services)) showToast(t('restore.success'));
      else setIsEmpty(true);
    });

  return (
    <View style={styles.container}>
      {failure && (
        <RequestErrorBanner
          error={failure.error}
          onRetry={failure.retry}
          fallbackMessage={t('paywall.storeError')}
        />
      )}
      {isEmpty && (
        <Banner
          tone="info"
          title={t('restore.empty')}
          message={t(isSignedIn ? 'restore.signedInHint' : 'restore.signedOutHint')}
        />
      )}
      <Button
        variant="tertiary"
        label={t('restore.action')}
        isBusy={pendingName !== null}
        onPress={restore}
      />
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.xs } });

export default RestoreButton;
