import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClaimAssessment, ClaimType } from '../../domain/claims/assessment';
import { formatCents } from '../../domain/claims/cents';
import { formatDate } from '../../domain/text/formatDate';
import { useClaimMessages } from '../../hooks/claims/useClaimMessages';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../styles/tokens';
import AmountCard from '../common/AmountCard';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ExternalLink from '../common/ExternalLink';
import IconLine from '../common/IconLine';
import ClaimCalculation from './ClaimCalculation';

interface Props {
  type: ClaimType;
  assessment: ClaimAssessment;
}

const ClaimResult = ({ type, assessment }: Props) => {
  const { t } = useTranslation('claims');
  const translate = useClaimMessages();
  const today = useToday();

  return (
    <View style={styles.result}>
      {assessment.status === 'due' ? (
        <AmountCard
          label={t('result.amountDue')}
          amount={formatCents(assessment.amountCents)}
          period={type === 'cdd_bonus' ? t('result.gross') : undefined}
          text={t('result.asOf', { date: formatDate(today) })}
        >
          {assessment.timeLimits.slice(0, 2).map(({ key, date }) => (
            <IconLine
              key={key}
              isCaption
              icon="clock"
              text={t('result.timeLimit', {
                label: translate({ code: `limit_${key}` }),
                date: formatDate(date),
              })}
            />
          ))}
        </AmountCard>
      ) : (
        <Card aria-live="polite" collapsable={false}>
          <AppText variant="heading">{t(`result.status.${assessment.status}`)}</AppText>
          <AppText>{translate(assessment.reason)}</AppText>
          {assessment.sourceUrl !== undefined && (
            <ExternalLink url={assessment.sourceUrl} label={t('result.readSheet')} />
          )}
        </Card>
      )}
      <ClaimCalculation assessment={assessment} />
      {assessment.notices.map(notice => (
        <Banner key={notice.code} tone="info" message={translate(notice)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ result: { gap: spacing.lg } });

export default ClaimResult;
