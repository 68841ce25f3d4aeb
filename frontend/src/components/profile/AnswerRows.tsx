import { formatAnswer } from '../../domain/profile/formatAnswer';
import { getQuestion } from '../../domain/profile/questions';
import type { FieldName } from '../../domain/profile/registry';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';
import RowGroup from '../common/RowGroup';
import SummaryRow from '../common/SummaryRow';

interface Props {
  fields: FieldName[];
  onEdit: (fields: FieldName[]) => void;
}

const AnswerRows = ({ fields, onEdit }: Props) => {
  const profile = useProfile();
  const { benefits } = useRelease();

  return (
    <RowGroup>
      {fields.map(name => (
        <SummaryRow
          key={name}
          label={getQuestion(name, profile).label}
          value={formatAnswer(name, profile, benefits)}
          onPress={() => onEdit([name])}
        />
      ))}
    </RowGroup>
  );
};

export default AnswerRows;
