import { useTranslation } from 'react-i18next';

import type { FieldName } from '../../domain/profile/registry';
import { useBenefitExplanation } from '../../hooks/benefits/useBenefitExplanation';
import Banner from '../common/Banner';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import ValueRow from '../common/ValueRow';
import AssumptionSection from './AssumptionSection';
import BenefitNotes from './BenefitNotes';

interface Props {
  code: string;
  onAsk: (fields: FieldName[]) => void;
}

const CONDITION_ICONS = {
  matched: { icon: 'check-circle', iconColor: 'success' },
  failed: { icon: 'x-circle', iconColor: 'danger' },
  unknown: { icon: 'help-circle', iconColor: 'link' },
} as const;

const BenefitExplanation = ({ code, onAsk }: Props) => {
  const { t } = useTranslation('benefits');
  const explanation = useBenefitExplanation(code);
  if (explanation === null) return null;

  const { result, conditions, steps, assumptions, outdatedParameters, notes } = explanation;
  const outdatedYears = [...new Set(outdatedParameters.map(({ from }) => from.slice(0, 4)))].sort();

  return (
    <>
      {outdatedYears.length > 0 && (
        <Banner
          tone="warning"
          icon="clock"
          message={t('detail.outdated', { years: outdatedYears.join(t('detail.yearSeparator')) })}
        />
      )}
      {conditions.length > 0 && (
        <Section title={t(`detail.conditionTitles.${result.status}`)}>
          <Card>
            {conditions.map(({ name, state, text }) => (
              <IconLine
                key={name}
                {...CONDITION_ICONS[state]}
                text={state === 'unknown' ? t('detail.unknownCondition', { text }) : text}
              />
            ))}
          </Card>
        </Section>
      )}
      {steps.length > 0 && (
        <Section title={t('detail.calculation')}>
          <RowGroup>
            {steps.map(({ name, label, value }, index) => (
              <ValueRow
                key={name}
                label={label}
                value={value}
                isTotal={index === steps.length - 1}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <AssumptionSection
        assumptions={assumptions}
        description={t('detail.assumptionsDescription')}
        onAsk={onAsk}
      />
      {notes.length > 0 && <BenefitNotes notes={notes} />}
    </>
  );
};

export default BenefitExplanation;
