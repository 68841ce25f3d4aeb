import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Collapsible from '../common/Collapsible';
import Section from '../common/Section';

interface Props extends PropsWithChildren {
  hasAnswers: boolean;
}

/** The rare questions: collapsed, unless one of them already has an answer when it mounts. */
const SpecialCases = ({ hasAnswers, children }: Props) => {
  const { t } = useTranslation('claims');
  const [isAlwaysExpanded] = useState(hasAnswers);

  return isAlwaysExpanded ? (
    <Section title={t('form.specialCases')}>{children}</Section>
  ) : (
    <Collapsible isSection title={t('form.specialCases')}>
      {children}
    </Collapsible>
  );
};

export default SpecialCases;
