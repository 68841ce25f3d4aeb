import { useTranslation } from 'react-i18next';

import type { FieldName } from '../../domain/profile/registry';
import type { BenefitResult } from '../../domain/rules/evaluateBenefits';
import { useBenefitExplanation } from '../../hooks/benefits/useBenefitExplanation';
import AssumptionSection from '../benefits/AssumptionSection';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import Section from '../common/Section';

interface Props {
  result: BenefitResult;
  verdict: 'underpaid' | 'overpaid';
  onAsk: (fields: FieldName[]) => void;
}

/** Why a payment may differ from the estimate in `result`. */
const PaymentCauses = ({ result: { code, status }, verdict, onAsk }: Props) => {
  const { t } = useTranslation('followUp');
  const explanation = useBenefitExplanation(code);
  if (explanation === null) return null;

  const { conditions, assumptions, outdatedParameters } = explanation;
  const refusal = conditions.find(({ state }) => state === 'failed');
  const causes = [
    status === 'not_eligible' && refusal && t('payment.causes.refusal', { reason: refusal.text }),
    ...t(`payment.${verdict}.causes`).split('\n'),
    verdict === 'underpaid' && code === 'housing_aid' && t('payment.causes.landlord'),
    outdatedParameters.length > 0 && t('payment.causes.outdated'),
  ].filter(cause => typeof cause === 'string');

  return (
    <>
      <Section title={t('payment.causes.title')}>
        <Card>
          {causes.map(cause => (
            <IconLine key={cause} icon="help-circle" text={cause} />
          ))}
        </Card>
      </Section>
      <AssumptionSection
        assumptions={assumptions}
        description={t('payment.assumptionsHint')}
        onAsk={onAsk}
      />
    </>
  );
};

export default PaymentCauses;
