import { useTranslation } from 'react-i18next';

import { listOfferedForms } from '../../domain/forms/planForm';
import type { ResultRow } from '../../domain/results/resultRow';
import { useRelease } from '../../stores/contentStore';
import Section from '../common/Section';
import FormCard from './FormCard';

interface Props {
  row: ResultRow;
}

const OfficialFormButton = ({ row }: Props) => {
  const { t } = useTranslation('forms');
  const forms = listOfferedForms(row.benefit, useRelease().forms);
  if (forms.length === 0) return null;

  return (
    <Section title={t('title', { count: forms.length })} description={t('privacy')}>
      {forms.map((form, index) => (
        <FormCard
          key={form.id}
          form={form}
          benefitCode={row.code}
          buttonLabel={t(index === 0 ? 'fill' : 'fillRelated')}
        />
      ))}
    </Section>
  );
};

export default OfficialFormButton;
