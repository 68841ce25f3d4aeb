import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ScreenFrame from '../../components/common/ScreenFrame';
import QuestionHeader from '../../components/profile/QuestionHeader';
import QuestionPage from '../../components/profile/QuestionPage';
import type { FieldName, Profile } from '../../domain/profile/registry';
import { rankRemainingQuestions } from '../../domain/results/rankQuestions';
import { compareMonthlyFirst } from '../../domain/results/resultRow';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import type { ScreenProps } from '../../navigation/routes';
import { useRelease } from '../../stores/contentStore';
import { saveAnswers } from '../../stores/profileStore';

const MAX_NAMED_BENEFITS = 3;

/** Asks the questions that « maybe » results depend on, the most valuable first. */
const RefineScreen = ({ navigation }: ScreenProps<'Refine'>) => {
  const { t } = useTranslation('profile');
  const { benefits } = useRelease();
  const [askedFields, setAskedFields] = useState<FieldName[]>([]);
  const [revisitedField, setRevisitedField] = useState<FieldName>();
  const questions = rankRemainingQuestions(useResultSummary()).filter(
    ({ field }) => !askedFields.includes(field)
  );
  const field = revisitedField ?? questions[0]?.field;

  const goBack = () => {
    setRevisitedField(askedFields.at(-1));
    setAskedFields(askedFields.slice(0, -1));
  };
  const header = (
    <QuestionHeader
      title={t('refine.header')}
      progress={
        field ? askedFields.length / (askedFields.length + Math.max(1, questions.length)) : 1
      }
      onBack={askedFields.length > 0 ? goBack : undefined}
    />
  );

  if (field === undefined) {
    return (
      <ScreenFrame
        header={header}
        footer={<Button label={t('summary.showResults')} onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration="purse"
          title={t('refine.doneTitle')}
          message={t('refine.doneMessage')}
        />
      </ScreenFrame>
    );
  }

  const advance = (answers: Partial<Profile>) => {
    saveAnswers(answers);
    setRevisitedField(undefined);
    setAskedFields([...askedFields, field]);
  };
  const benefitTitles = questions
    .find(question => question.field === field)
    ?.benefitCodes.flatMap(code => benefits[code] ?? [])
    .sort(compareMonthlyFirst)
    .slice(0, MAX_NAMED_BENEFITS)
    .map(({ title }) => title);

  return (
    <QuestionPage key={field} header={header} fields={[field]} onAdvance={advance}>
      {benefitTitles && (
        <Banner
          tone="info"
          icon="unlock"
          title={t('refine.mayChange')}
          message={benefitTitles.join('\n')}
        />
      )}
    </QuestionPage>
  );
};

export default RefineScreen;
