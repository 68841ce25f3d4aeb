import { useTranslation } from 'react-i18next';

import type { ChildDraft } from '../../domain/profile/answerDraft';
import type { Question } from '../../domain/profile/questions';
import type { AnswerForm } from '../../hooks/profile/useAnswerForm';
import ChoiceField from '../common/ChoiceField';
import DateField from '../common/DateField';
import type { FieldProps } from '../common/Field';
import TextField from '../common/TextField';
import BirthDateField from './BirthDateField';
import ChildrenField from './ChildrenField';
import ReceivedBenefitsField from './ReceivedBenefitsField';
import SituationsField from './SituationsField';

interface Props {
  question: Question;
  form: AnswerForm;
  /** True when the title of the screen or sheet already shows the question and its hint. */
  isLabelHidden?: boolean;
  onSubmit?: () => void;
}

const INPUT_MODES = {
  amount: 'decimal',
  integer: 'numeric',
  postcode: 'numeric',
  text: 'text',
} as const;

/** The control of one profile question, the same in the questionnaire and in My file. */
const QuestionControl = ({ question, form, isLabelHidden = false, onSubmit }: Props) => {
  const { t } = useTranslation(['profile', 'common']);
  const draft = form.getDraft(question.name);
  const error = form.errors[question.name];
  const onChange = (value: typeof draft) => form.setDraft(question.name, value);
  const fieldProps: FieldProps = {
    label: question.question,
    isLabelHidden,
    hint: isLabelHidden ? undefined : question.hint,
    error: error?.message,
  };

  switch (question.type) {
    case 'boolean': {
      const options = [
        { value: true, label: t('common:yes') },
        { value: false, label: t('common:no') },
      ];
      return (
        <ChoiceField
          {...fieldProps}
          options={options}
          value={draft as boolean | null}
          onChange={onChange}
        />
      );
    }
    case 'choice':
    case 'commune':
      return (
        <ChoiceField
          {...fieldProps}
          options={question.choices}
          value={draft as string | null}
          onChange={onChange}
        />
      );
    case 'multi_choice':
      return (
        <SituationsField
          {...fieldProps}
          options={question.choices}
          values={draft as string[]}
          onChange={onChange}
        />
      );
    case 'benefits':
      return (
        <ReceivedBenefitsField {...fieldProps} values={draft as string[]} onChange={onChange} />
      );
    case 'children':
      return (
        <ChildrenField
          {...fieldProps}
          drafts={draft as ChildDraft[] | null}
          invalidIndex={error?.childIndex}
          onChange={onChange}
        />
      );
    case 'date': {
      const DateControl = question.range === 'birth' ? BirthDateField : DateField;
      return <DateControl {...fieldProps} value={draft as string} onChangeText={onChange} />;
    }
    default:
      return (
        <TextField
          {...fieldProps}
          value={draft as string}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          inputMode={INPUT_MODES[question.type]}
          autoCapitalize="words"
          autoCorrect={false}
          suffix={('unit' in question && t(`units.${question.unit}`)) || undefined}
        />
      );
  }
};

export default QuestionControl;
