import { useTranslation } from 'react-i18next';

import { type FieldName, getField } from '../../domain/profile/registry';
import type { ResultRow } from '../../domain/results/resultRow';
import Banner from '../common/Banner';

interface Props {
  title: string;
  rows: ResultRow[];
  fields: FieldName[];
  onAsk: (fields: FieldName[]) => void;
}

/** Names the undecided benefits of `rows`, and asks the `fields` that would settle them. */
const UncertaintyBanner = ({ title, rows, fields, onAsk }: Props) => {
  const { t } = useTranslation('followUp');
  const titles = [...new Set(rows.map(row => row.benefit.title))].join(', ');
  const [field] = fields;
  const lines = [
    titles && t('uncertainty.benefits', { titles }),
    field ? t('uncertainty.missing', { label: getField(field).label }) : rows[0]?.reason,
  ];

  return (
    <Banner
      tone="info"
      icon="help-circle"
      title={title}
      message={lines.filter(Boolean).join('\n')}
      action={field && { label: t('uncertainty.answer'), onPress: () => onAsk([field]) }}
    />
  );
};

export default UncertaintyBanner;
