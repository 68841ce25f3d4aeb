import { useTranslation } from 'react-i18next';

import type { FieldName } from '../../domain/profile/registry';
import type { ResultRow } from '../../domain/results/resultRow';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Section from '../common/Section';
import Timeline from '../common/Timeline';
import OfficialFormButton from '../forms/OfficialFormButton';
import DocumentChecklist from '../tracker/DocumentChecklist';
import CopyAnswers from './CopyAnswers';

interface Props {
  row: ResultRow;
  onAsk: (fields: FieldName[]) => void;
}

/** Everything that a first claim needs: steps, documents, answers and the form. */
const ClaimGuide = ({ row, onAsk }: Props) => {
  const { t } = useTranslation('benefits');
  const { procedureSteps, documents, copyAnswers, isAutomatic } = row.benefit;

  return (
    <>
      <Section title={t('detail.steps')}>
        {isAutomatic && <Banner tone="info" message={t('detail.automatic')} />}
        <Card>
          <Timeline steps={procedureSteps} />
        </Card>
      </Section>
      {documents.length > 0 && <DocumentChecklist checklistKey={row.code} documents={documents} />}
      <CopyAnswers copyAnswers={copyAnswers} onAsk={onAsk} />
      <OfficialFormButton row={row} />
    </>
  );
};

export default ClaimGuide;
