import { useTranslation } from 'react-i18next';

import { toggleDocument, useProcedureStore } from '../../stores/procedureStore';
import AppText from '../common/AppText';
import ChoiceCard from '../common/ChoiceCard';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';

interface Props {
  /** A benefit's code, or the result of `getChecklistKey`. */
  checklistKey: string;
  documents: string[];
}

const DocumentChecklist = ({ checklistKey, documents }: Props) => {
  const { t } = useTranslation('tracker');
  const checkedLabels = useProcedureStore(state => state.checkedDocuments[checklistKey]) ?? [];
  if (documents.length === 0) return null;

  const checkedCount = documents.filter(label => checkedLabels.includes(label)).length;
  const count = (
    <AppText variant="captionStrong" color="textSecondary" aria-live="polite">
      {t('documents.count', { checkedCount, totalCount: documents.length })}
    </AppText>
  );

  return (
    <Section title={t('documents.title')} accessory={count}>
      <RowGroup>
        {documents.map(label => (
          <ChoiceCard
            key={label}
            isPlain
            role="checkbox"
            label={label}
            isSelected={checkedLabels.includes(label)}
            onPress={() => toggleDocument(checklistKey, label)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default DocumentChecklist;
