import { useTranslation } from 'react-i18next';

import {
  checkPayment,
  estimateCurrentPayment,
  findPayerSender,
} from '../../domain/followUp/checkPayment';
import type { FieldName } from '../../domain/profile/registry';
import type { ResultRow } from '../../domain/results/resultRow';
import { formatEuros, formatWholeEuros } from '../../domain/text/formatNumber';
import { useToday } from '../../hooks/useToday';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';
import AgencyReplyRow from '../agency/AgencyReplyRow';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ExternalLink from '../common/ExternalLink';
import IconLine from '../common/IconLine';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import ValueRow from '../common/ValueRow';
import PaymentCauses from './PaymentCauses';
import UncertaintyBanner from './UncertaintyBanner';

interface Props {
  row: ResultRow;
  paidAmount: number;
  onAsk: (fields: FieldName[]) => void;
}

const PaymentResult = ({ row, paidAmount, onAsk }: Props) => {
  const { t } = useTranslation('followUp');
  const result = estimateCurrentPayment(useProfile(), useRelease(), useToday(), row.code) ?? row;
  const check = checkPayment(result, paidAmount);
  if (check === null) {
    return (
      <UncertaintyBanner
        title={t('uncertainty.comparison')}
        rows={[{ ...row, ...result }]}
        fields={result.missingFields}
        onAsk={onAsk}
      />
    );
  }

  const { verdict } = check;
  const difference = formatWholeEuros(check.difference);
  const sender = findPayerSender(row.benefit);

  return (
    <>
      <Banner
        tone={verdict === 'consistent' ? 'success' : 'warning'}
        title={t(`payment.${verdict}.title`, { difference })}
        message={t(`payment.${verdict}.message`)}
      />
      <RowGroup>
        <ValueRow label={t('payment.paid')} value={formatEuros(paidAmount)} />
        <ValueRow label={t('payment.estimate')} value={formatWholeEuros(check.estimate)} />
        <ValueRow isTotal label={t('payment.difference')} value={difference} />
      </RowGroup>
      {check.estimate !== Math.round(row.amount ?? 0) && (
        <IconLine isCaption icon="info" text={t('payment.receivedOnly')} />
      )}
      {verdict !== 'consistent' && (
        <>
          <PaymentCauses result={result} verdict={verdict} onAsk={onAsk} />
          <Section title={t('payment.actions')}>
            <Card>
              {t(`payment.${verdict}.actions`)
                .split('\n')
                .map(action => (
                  <IconLine key={action} icon="check" text={action} />
                ))}
            </Card>
            <RowGroup>
              <ExternalLink url={row.benefit.officialUrl} />
              {sender && <AgencyReplyRow sender={sender} sheetId={row.benefit.sheetId} />}
            </RowGroup>
          </Section>
        </>
      )}
    </>
  );
};

export default PaymentResult;
