import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Collapsible from '../common/Collapsible';
import Section from '../common/Section';
import ClaimFields, { type ClaimFieldsProps } from './ClaimFields';

/** The rare questions: collapsed, unless one of them already has an answer when it mounts. */
const SpecialCaseFields = (props: ClaimFieldsProps) => {
  const { t } = useTranslation('claims');
  const [hasAnswers] = useState(() => props.fields.some(field => props.inputs[field.name]));
  if (props.fields.length === 0) return null;

  return hasAnswers ? (
    <Section title={t('form.specialCases')}>
      <ClaimFields {...props} />
    </Section>
  ) : (
    <Collapsible isSection title={t('form.specialCases')}>
      <ClaimFields {...props} />
    </Collapsible>
  );
};

export default SpecialCaseFields;
