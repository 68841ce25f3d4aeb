import { useTranslation } from 'react-i18next';

import {
  type Procedure,
  PROCEDURE_STATES,
  type ProcedureState,
} from '../../domain/procedures/procedure';
import Button from '../common/Button';
import ChoiceField from '../common/ChoiceField';
import Sheet from '../common/Sheet';

interface Props {
  procedure: Procedure;
  onChangeState: (state: ProcedureState) => void;
  onDelete: () => void;
  onClose: () => void;
}

const ProcedureMenuSheet = ({ procedure, onChangeState, onDelete, onClose }: Props) => {
  const { t } = useTranslation('tracker');

  return (
    <Sheet title={procedure.title} onClose={onClose}>
      <ChoiceField
        label={t('states.label')}
        options={PROCEDURE_STATES.map(state => ({ value: state, label: t(`states.${state}`) }))}
        value={procedure.state}
        onChange={onChangeState}
      />
      <Button variant="danger" icon="trash-2" label={t('delete.action')} onPress={onDelete} />
    </Sheet>
  );
};

export default ProcedureMenuSheet;
