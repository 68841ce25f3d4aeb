import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listNewlyRequiredFields } from '../../domain/profile/openQuestions';
import { getQuestion } from '../../domain/profile/questions';
import type { FieldName, Profile } from '../../domain/profile/registry';
import { createAnswerResolver } from '../../domain/profile/resolveAnswers';
import { useAnswerForm } from '../../hooks/profile/useAnswerForm';
import { saveAnswers, useProfile } from '../../stores/profileStore';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import QuestionControl from './QuestionControl';

interface Props {
  /** Asked in order, along with any required question that an answer opens. */
  fields: FieldName[];
  onClose: () => void;
  /** Called after `onClose` when the user went through every question. */
  onComplete?: () => void;
}

/** Edits the profile in a bottom sheet, saving each answer at once. */
const QuestionSheet = ({ fields, onClose, onComplete }: Props) => {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useProfile();
  const [pendingFields, setPendingFields] = useState(fields);
  const [name, ...laterFields] = pendingFields;
  const form = useAnswerForm(pendingFields.slice(0, 1), profile);
  if (name === undefined) return null;

  const question = getQuestion(name, profile);

  const advance = (answers: Partial<Profile>) => {
    const nextProfile = saveAnswers(answers);
    const nextFields = [
      ...new Set([...listNewlyRequiredFields(profile, nextProfile), ...laterFields]),
    ].filter(createAnswerResolver(nextProfile).isApplicable);
    if (nextFields.length > 0) return setPendingFields(nextFields);
    onClose();
    onComplete?.();
  };
  const submit = () => {
    const answers = form.validate();
    if (answers) advance(answers);
  };

  return (
    <Sheet hasInput title={question.question} onClose={onClose}>
      <AppText color="textSecondary">{question.hint}</AppText>
      <QuestionControl key={name} isLabelHidden question={question} form={form} onSubmit={submit} />
      <Button label={t('common:actions.save')} onPress={submit} />
      {profile[name] !== null && (
        <Button
          variant="tertiary"
          label={t('clearAnswer')}
          onPress={() => advance({ [name]: null })}
        />
      )}
      {profile[name] === null && laterFields.length > 0 && (
        <Button variant="tertiary" label={t('skip')} onPress={() => advance({})} />
      )}
    </Sheet>
  );
};

export default QuestionSheet;
