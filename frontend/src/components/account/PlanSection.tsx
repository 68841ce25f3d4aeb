import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuota } from '../../hooks/account/useQuota';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import PlanCard from './PlanCard';
import RestoreButton from './RestoreButton';

const PlanSection = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { activePlan } = useQuota();

  return (
    <PlanCard>
      <View style={styles.actions}>
        {!activePlan && (
          <Button
            variant="secondary"
            label={t('plan.showOffers')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <RestoreButton />
      </View>
    </PlanCard>
  );
};

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginBottom: -spacing.sm } });

export default PlanSection;
