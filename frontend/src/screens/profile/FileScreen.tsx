import { useTranslation } from 'react-i18next';

import Collapsible from '../../components/common/Collapsible';
import Section from '../../components/common/Section';
import TabScreen from '../../components/common/TabScreen';
import LockSetting from '../../components/lock/LockSetting';
import AnswerRows from '../../components/profile/AnswerRows';
import DeleteDataButton from '../../components/profile/DeleteDataButton';
import FileProgressCard from '../../components/profile/FileProgressCard';
import { selectFileFields } from '../../domain/profile/openQuestions';
import { listFileSections } from '../../domain/profile/questions';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { useQuestionSheet } from '../../hooks/profile/useQuestionSheet';
import { useProfile, useProfileStore } from '../../stores/profileStore';

const FileScreen = () => {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useProfile();
  const isCompleted = useProfileStore(state => state.isQuestionnaireCompleted);
  const { groups } = useResultSummary();
  const { askQuestions, questionSheet } = useQuestionSheet();

  const decisiveFields = isCompleted ? groups.maybe.flatMap(row => row.missingFields) : [];
  const { mainFields, answeredCount } = selectFileFields(profile, decisiveFields);
  const sections = listFileSections(profile);
  const otherFields = sections.flatMap(({ fields }) =>
    fields.filter(name => !mainFields.has(name))
  );

  return (
    <TabScreen title={t('common:tabs.file')}>
      <FileProgressCard answeredCount={answeredCount} questionCount={mainFields.size} />
      {sections
        .map(section => ({
          ...section,
          fields: section.fields.filter(name => mainFields.has(name)),
        }))
        .filter(({ fields }) => fields.length > 0)
        .map(({ section, title, fields }) => (
          <Section key={section} title={title}>
            <AnswerRows fields={fields} onEdit={askQuestions} />
          </Section>
        ))}
      {otherFields.length > 0 && (
        <Collapsible isSection title={t('file.otherFields')}>
          <AnswerRows fields={otherFields} onEdit={askQuestions} />
        </Collapsible>
      )}
      <Section title={t('file.privacySection')}>
        <LockSetting />
        <DeleteDataButton />
      </Section>
      {questionSheet}
    </TabScreen>
  );
};

export default FileScreen;
