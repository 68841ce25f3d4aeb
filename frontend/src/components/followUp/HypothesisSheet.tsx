import { useTranslation } from 'react-i18next';

import { listNewlyRequiredFields } from '../../domain/profile/openQuestions';
import { getQuestion } from '../../domain/profile/questions';
import type { FieldName, Profile } from '../../domain/profile/registry';
import { useAnswerForm } from '../../hooks/profile/useAnswerForm';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import QuestionControl from '../profile/QuestionControl';

interface Props {
  /** The first is shown. An answer removes it, and adds the required questions that it opens. */
  fields: FieldName[];
  onChangeFields: (fields: FieldName[]) => void;
  profile: Profile;
  onAnswer: (answers: Partial<Profile>) => void;
}

/** Asks profile questions without saving their answers. */
const HypothesisSheet = ({ fields, onChangeFields, profile, onAnswer }: Props) => {
  const { t } = useTranslation('followUp');
  const form = useAnswerForm(fields.slice(0, 1), profile);
  if (fields[0] === undefined) return null;

  const question = getQuestion(fields[0], profile);
  const applyAnswer = () => {
    const answers = form.validate();
    if (answers === null) return;
    const openedFields = listNewlyRequiredFields(profile, { ...profile, ...answers });
    onAnswer(answers);
    onChangeFields([...new Set([...openedFields, ...fields.slice(1)])]);
  };

  return (
    <Sheet hasInput title={question.question} onClose={() => onChangeFields([])}>
      <AppText color="textSecondary">{question.hint}</AppText>
      <QuestionControl
        key={question.name}
        isLabelHidden
        question={question}
        form={form}
        onSubmit={applyAnswer}
      />
      <Button label={t('whatIf.apply')} onPress={applyAnswer} />
    </Sheet>
  );
};

export default HypothesisSheet;
