import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getQuestion } from '../../domain/profile/questions';
import type { FieldName, Profile } from '../../domain/profile/registry';
import { useAnswerForm } from '../../hooks/profile/useAnswerForm';
import { useProfile } from '../../stores/profileStore';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Collapsible from '../common/Collapsible';
import ScreenFrame from '../common/ScreenFrame';
import ScreenTitle from '../common/ScreenTitle';
import QuestionControl from './QuestionControl';

interface Props extends PropsWithChildren {
  header: ReactNode;
  /** The first question is the title; the others follow with their own label. */
  fields: FieldName[];
  /** Receives fewer answers than `fields` when the user skips. */
  onAdvance: (answers: Partial<Profile>) => void;
}

/** A full-screen question. Give it a `key`, so that each question starts with a new form. */
const QuestionPage = ({ header, fields, onAdvance, children }: Props) => {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useProfile();
  const form = useAnswerForm(fields, profile);
  const questions = fields.map(name => getQuestion(name, profile));
  const title = questions[0]?.question ?? '';

  const submit = () => {
    const answers = form.validate();
    if (answers) onAdvance(answers);
  };
  // Skipping one of several questions keeps the answers to the others.
  const skip = () => onAdvance(fields.length > 1 ? form.listValidAnswers() : {});

  const footer = (
    <>
      <Button label={t('common:actions.continue')} onPress={submit} />
      <Button variant="tertiary" label={t('skip')} onPress={skip} />
    </>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScreenTitle title={title} subtitle={questions[0]?.hint} />
      {questions.map((question, index) => (
        <QuestionControl
          key={question.name}
          question={question}
          form={form}
          isLabelHidden={index === 0}
          onSubmit={submit}
        />
      ))}
      {children}
      <Collapsible title={t('why')}>
        {[...new Set(questions.map(({ why }) => why))].map(why => (
          <AppText key={why} color="textSecondary">
            {why}
          </AppText>
        ))}
      </Collapsible>
    </ScreenFrame>
  );
};

export default QuestionPage;
