import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getField, type FieldName } from '../../domain/profile/registry';
import { compareMonthlyFirst, type ResultRow } from '../../domain/results/resultRow';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import BenefitRow from './BenefitRow';

interface Props {
  rows: ResultRow[];
  onAsk: (fields: FieldName[]) => void;
}

const MAX_NAMED_FIELDS = 2;

const MaybeSection = ({ rows, onAsk }: Props) => {
  const { t } = useTranslation('benefits');
  const navigation = useNavigation();

  const sortedRows = [...rows].sort((first, second) =>
    compareMonthlyFirst(first.benefit, second.benefit)
  );

  const describeRow = ({ missingFields, reason }: ResultRow): string | undefined => {
    if (missingFields.length === 0) return reason ?? undefined;
    const labels = missingFields.slice(0, MAX_NAMED_FIELDS).map(name => getField(name).label);
    return t('results.missing', {
      labels: labels.join(', '),
      count: missingFields.length - labels.length,
    });
  };
  const openRow = ({ code, missingFields }: ResultRow) =>
    missingFields.length > 0
      ? onAsk(missingFields)
      : navigation.navigate('BenefitDetail', { code });

  return (
    <Section
      title={t('groups.maybe')}
      description={
        rows.some(row => row.missingFields.length > 0) ? t('results.maybeDescription') : undefined
      }
    >
      <RowGroup>
        {sortedRows.map(row => (
          <BenefitRow
            key={row.code}
            row={row}
            caption={describeRow(row)}
            onPress={() => openRow(row)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default MaybeSection;
