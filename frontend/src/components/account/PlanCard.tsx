import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_TOPIC_LIMIT, type ActivePlan } from '../../domain/quota/entitlement';
import { formatDate } from '../../domain/text/formatDate';
import { useQuota } from '../../hooks/account/useQuota';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';

const TOPIC_INDEXES = Array.from({ length: FREE_TOPIC_LIMIT }, (_, index) => index);

const formatExpiry = ({ expiresAt }: ActivePlan): { date: string; time: string } => ({
  date: formatDate(expiresAt.toFormat('yyyy-MM-dd')),
  time: expiresAt.toFormat("H\u00a0'h'\u00a0mm"),
});

/** The current plan, with its expiry or its remaining topics. `children` are its actions. */
const PlanCard = ({ children }: PropsWithChildren) => {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { activePlan, remainingTopicCount, resetDate } = useQuota();
  const count = remainingTopicCount ?? 0;

  return (
    <Card>
      <View style={styles.header}>
        <IconDisc
          name={activePlan ? 'check' : 'message-circle'}
          tone={activePlan ? 'success' : 'info'}
        />
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {t(`plan.${activePlan?.plan ?? 'free'}`)}
        </AppText>
      </View>
      {!activePlan && (
        <View aria-hidden style={styles.meter}>
          {TOPIC_INDEXES.map(index => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index < count ? colors.progress : colors.surfaceTint },
              ]}
            />
          ))}
        </View>
      )}
      <View style={styles.details}>
        <AppText>
          {activePlan
            ? t('plan.unlimitedUntil', formatExpiry(activePlan))
            : t('plan.remainingTopics', { count, limit: FREE_TOPIC_LIMIT })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {activePlan
            ? t(`plan.terms.${activePlan.plan}`)
            : t('plan.resetDate', { limit: FREE_TOPIC_LIMIT, date: formatDate(resetDate) })}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.sm, borderRadius: radius.full },
  details: { gap: spacing.xs },
});

export default PlanCard;
