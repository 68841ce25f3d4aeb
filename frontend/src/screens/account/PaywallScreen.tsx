import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import FreeFeatureList from '../../components/account/FreeFeatureList';
import OfferPicker from '../../components/account/OfferPicker';
import PlanCard from '../../components/account/PlanCard';
import RestoreButton from '../../components/account/RestoreButton';
import Button from '../../components/common/Button';
import IconLine from '../../components/common/IconLine';
import Illustration from '../../components/common/Illustration';
import RequestErrorBanner from '../../components/common/RequestErrorBanner';
import Screen from '../../components/common/Screen';
import ScreenTitle from '../../components/common/ScreenTitle';
import { FREE_TOPIC_LIMIT, type PaidPlan } from '../../domain/quota/entitlement';
import { formatDate } from '../../domain/text/formatDate';
import { useOffers } from '../../hooks/account/useOffers';
import { useQuota } from '../../hooks/account/useQuota';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { purchasePlan } from '../../stores/entitlementStore';
import { spacing } from '../../styles/tokens';

const ActivePlanPage = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Screen
      isModal
      footer={<Button label={t('paywall.done')} onPress={() => navigation.goBack()} />}
    >
      <Illustration name="chat" />
      <ScreenTitle title={t('paywall.activeTitle')} />
      <PlanCard />
    </Screen>
  );
};

const OffersPage = () => {
  const { t } = useTranslation(['account', 'common']);
  const services = useServices();
  const { remainingTopicCount, resetDate } = useQuota();
  const offerState = useOffers();
  const { pendingName, failure, runRequest, clearFailure } = useRequest<'purchase'>();
  const [planId, setPlanId] = useState<PaidPlan | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasOffers = offerState.status === 'loaded' && offerState.offers.length > 0;
  const limit = FREE_TOPIC_LIMIT;

  // The button is pinned, so its error can be out of view.
  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  const selectPlan = (selectedPlanId: PaidPlan) => {
    clearFailure();
    setPlanId(selectedPlanId);
  };

  const purchase = () => {
    setIsSubmitted(true);
    if (planId === null) return;
    runRequest('purchase', async () => {
      if (await purchasePlan(services, planId)) services.haptics.playSuccess();
    });
  };

  const footer = (
    <Button label={t('common:actions.continue')} isBusy={pendingName !== null} onPress={purchase} />
  );

  return (
    <Screen
      isModal
      title={
        remainingTopicCount === 0 ? t('paywall.exhaustedTitle', { limit }) : t('paywall.title')
      }
      subtitle={t('paywall.resetDate', { limit, date: formatDate(resetDate) })}
      scrollRef={scrollRef}
      footer={hasOffers ? footer : undefined}
    >
      {failure && (
        <RequestErrorBanner
          error={failure.error}
          onRetry={failure.retry}
          offlineMessage={t('paywall.offlineMessage')}
          fallbackMessage={t('paywall.storeError')}
        />
      )}
      <View style={styles.offers}>
        <OfferPicker
          offerState={offerState}
          planId={planId}
          error={isSubmitted && planId === null ? t('paywall.offerError') : undefined}
          onChange={selectPlan}
        />
        {hasOffers && (
          <>
            <IconLine icon="lock" isCaption text={t('paywall.paymentNote')} />
            <RestoreButton />
          </>
        )}
      </View>
      <FreeFeatureList />
    </Screen>
  );
};

/** Sells nothing while a plan is active, because purchases do not stack. */
const PaywallScreen = () => (useQuota().activePlan ? <ActivePlanPage /> : <OffersPage />);

const styles = StyleSheet.create({ offers: { gap: spacing.md } });

export default PaywallScreen;
