import { useTranslation } from 'react-i18next';

import type { FieldName } from '../../domain/profile/registry';
import type { Assumption } from '../../domain/rules/explainBenefit';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import AssumptionRow from './AssumptionRow';

interface Props {
  assumptions: Assumption[];
  description: string;
  onAsk: (fields: FieldName[]) => void;
}

const AssumptionSection = ({ assumptions, description, onAsk }: Props) => {
  const { t } = useTranslation('benefits');

  if (assumptions.length === 0) return null;
  return (
    <Section title={t('detail.assumptions')} description={description}>
      <RowGroup>
        {assumptions.map(({ field, text }) => (
          <AssumptionRow key={text} text={text} onPress={() => onAsk([field])} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default AssumptionSection;
