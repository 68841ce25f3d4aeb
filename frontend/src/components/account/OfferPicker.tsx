import { useTranslation } from 'react-i18next';

import type { PaidPlan } from '../../domain/quota/entitlement';
import type { useOffers } from '../../hooks/account/useOffers';
import Banner from '../common/Banner';
import ChoiceField from '../common/ChoiceField';
import Skeleton from '../common/Skeleton';

interface Props {
  offerState: ReturnType<typeof useOffers>;
  planId: PaidPlan | null;
  error?: string;
  onChange: (planId: PaidPlan) => void;
}

const SKELETON_HEIGHTS = [24, 72, 72];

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
    <ChoiceField
      label={t('paywall.offersLabel')}
      options={offerState.offers.map(offer => ({
        value: offer.planId,
        label: t(`plan.${offer.planId}`),
        description: t(`paywall.offerTerms.${offer.planId}`, { price: offer.price }),
      }))}
      value={planId}
      error={error}
      onChange={onChange}
    />
  );
};

export default OfferPicker;
