import { useTranslation } from 'react-i18next';

import type { AgencyCase } from '../../domain/agency/notice';
import { findMaxInstalmentCount } from '../../domain/agency/timeLimits';
import { planInstalments } from '../../domain/agency/writeReply';
import { useToday } from '../../hooks/useToday';
import { useRelease } from '../../stores/contentStore';
import Banner from '../common/Banner';
import LiveAmountField from '../followUp/LiveAmountField';

interface Props {
  agencyCase: AgencyCase;
  hasMonthlyPayment: boolean;
  onChange: (values: Partial<AgencyCase>) => void;
}

const DebtFields = ({ agencyCase, hasMonthlyPayment, onChange }: Props) => {
  const { t } = useTranslation('agency');
  const maxCount = findMaxInstalmentCount(agencyCase.notice, useRelease().parameters, useToday());
  const plan = hasMonthlyPayment ? planInstalments(agencyCase) : null;
  const isTooLong = plan !== null && maxCount !== null && plan.count > maxCount;

  return (
    <>
      <LiveAmountField
        label={t('letter.amount')}
        value={agencyCase.amountText}
        onChangeText={amountText => onChange({ amountText })}
      />
      {hasMonthlyPayment && (
        <LiveAmountField
          label={t('letter.monthlyPayment')}
          value={agencyCase.monthlyPaymentText}
          onChangeText={monthlyPaymentText => onChange({ monthlyPaymentText })}
        />
      )}
      {plan && (
        <Banner
          tone={isTooLong ? 'warning' : 'info'}
          message={[
            t('letter.duration', { count: plan.count }),
            ...(isTooLong ? [t('letter.tooLong', { months: maxCount })] : []),
          ].join(' ')}
        />
      )}
    </>
  );
};

export default DebtFields;
