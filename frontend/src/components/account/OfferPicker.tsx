import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaidPlan } from '../../domain/quota/entitlement';
import type { useOffers } from '../../hooks/account/useOffers';
import { spacing } from '../../styles/tokens';
import Banner from '../common/Banner';
import Field from '../common/Field';
import Skeleton from '../common/Skeleton';
import OfferCard from './OfferCard';

interface Props {
  offerState: ReturnType<typeof useOffers>;
  planId: PaidPlan | null;
  error?: string;
  onChange: (planId: PaidPlan) => void;
}

const SKELETON_HEIGHTS = [24, 112, 112];

const OfferPicker = ({ offerState, planId, error, onChange }: Props) => {
  const { t } = useTranslation(['account', 'common']);

  if (offerState.status === 'loading') return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (offerState.status !== 'loaded') {
    const action = { label: t('common:actions.retry'), onPress: offerState.reload };
    return <Banner tone="danger" message={t('paywall.storeError')} action={action} />;
  }
  if (offerState.offers.length === 0) {
    return (
      <Banner
        tone="info"
        title={t('paywall.unavailableTitle')}
        message={t('paywall.unavailableMessage')}
      />
    );
  }
  return (
    <Field label={t('paywall.offersLabel')} error={error}>
      <View role="radiogroup" aria-label={t('paywall.offersLabel')} style={styles.offers}>
        {offerState.offers.map(offer => (
          <OfferCard
            key={offer.planId}
            offer={offer}
            isSelected={offer.planId === planId}
            onPress={() => onChange(offer.planId)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({ offers: { gap: spacing.sm } });

export default OfferPicker;
