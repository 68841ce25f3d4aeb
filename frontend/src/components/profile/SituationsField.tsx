import type { Option } from '../../domain/profile/questions';
import { filterRelevantChoices } from '../../domain/results/relevantChoices';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { useProfile } from '../../stores/profileStore';
import type { FieldProps } from '../common/Field';
import MultiChoiceField from '../common/MultiChoiceField';

interface Props extends FieldProps {
  options: Option[];
  values: string[];
  onChange: (values: string[]) => void;
}

/** A multiple choice without the situations that cannot change this household's results. */
const SituationsField = ({ options, ...fieldProps }: Props) => {
  const relevantOptions = filterRelevantChoices(options, useProfile(), useResultSummary());

  return <MultiChoiceField {...fieldProps} options={relevantOptions} />;
};

export default SituationsField;
