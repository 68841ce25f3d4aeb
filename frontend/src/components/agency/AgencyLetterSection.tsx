import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Procedure } from '../../domain/procedures/procedure';
import { useAgencyCase } from '../../stores/followUpStore';
import Section from '../common/Section';
import ReplyRows from './ReplyRows';

interface Props {
  procedure: Procedure;
}

/** Reopens the letters of a procedure that answers an agency; renders nothing for any other. */
const AgencyLetterSection = ({ procedure: { id: procedureId, claimId: caseId } }: Props) => {
  const { t } = useTranslation('agency');
  const navigation = useNavigation();
  const agencyCase = useAgencyCase(caseId);
  if (!agencyCase || caseId === null) return null;

  return (
    <Section title={t('procedure.letters')}>
      <ReplyRows
        notice={agencyCase.notice}
        onSelect={kind => navigation.navigate('AgencyLetter', { caseId, procedureId, kind })}
      />
    </Section>
  );
};

export default AgencyLetterSection;
