import { useTranslation } from 'react-i18next';

import { OFFICIAL_SIMULATOR_URL } from '../../constants/links';
import type { FieldName } from '../../domain/profile/registry';
import type { ResultRow } from '../../domain/results/resultRow';
import { useBenefitValue } from '../../hooks/benefits/useBenefitValue';
import AmountCard from '../common/AmountCard';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ExternalLink from '../common/ExternalLink';
import IconLine from '../common/IconLine';
import Section from '../common/Section';
import AnswerRows from '../profile/AnswerRows';

interface Props {
  row: ResultRow;
  onAsk: (fields: FieldName[]) => void;
}

/** The headline of a benefit: its amount, the answers it awaits, or why there is no estimate. */
const BenefitOutcome = ({ row, onAsk }: Props) => {
  const { t } = useTranslation('benefits');
  const { amount, period, isMaximum, description } = useBenefitValue(row);
  const { paymentTiming, claimWindow } = row.benefit;

  switch (row.status) {
    case 'eligible': {
      const amountLabel = t(isMaximum ? 'detail.maximum' : 'detail.estimate');
      return (
        <AmountCard
          label={amount ? amountLabel : t('detail.provides')}
          amount={amount}
          period={period}
          text={description}
        >
          <IconLine icon="clock" text={paymentTiming} />
          {claimWindow !== undefined && !row.isReceived && (
            <IconLine icon="calendar" text={claimWindow} />
          )}
        </AmountCard>
      );
    }
    case 'maybe':
      return row.missingFields.length === 0 ? (
        <Banner tone="info" title={description} message={row.reason ?? paymentTiming} />
      ) : (
        <Section title={t('detail.missingTitle')} description={t('results.maybeDescription')}>
          <AnswerRows fields={row.missingFields} onEdit={onAsk} />
        </Section>
      );
    case 'unavailable':
      return (
        <Card>
          <AppText>{row.reason}</AppText>
          <ExternalLink url={OFFICIAL_SIMULATOR_URL} caption={t('detail.officialSimulator')} />
        </Card>
      );
    case 'not_eligible':
      return row.isReceived && <Banner tone="warning" message={t('detail.receivedButRefused')} />;
  }
};

export default BenefitOutcome;
