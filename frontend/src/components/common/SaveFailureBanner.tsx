import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { retryFailedSaves, useSaveStatusStore } from '../../stores/saveStatusStore';
import { spacing } from '../../styles/tokens';
import Banner from './Banner';

const SaveFailureBanner = () => {
  const { t } = useTranslation();
  const hasFailedSave = useSaveStatusStore(state => state.failedSaves.length > 0);

  if (!hasFailedSave) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        title={t('saveFailure.title')}
        message={t('saveFailure.message')}
        action={{ label: t('actions.retry'), onPress: retryFailedSaves }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});

export default SaveFailureBanner;
