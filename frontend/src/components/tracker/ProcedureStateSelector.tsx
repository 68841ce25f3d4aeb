import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  isProcedureReminding,
  type Procedure,
  PROCEDURE_STATES,
} from '../../domain/procedures/procedure';
import { useServices } from '../../hooks/useServices';
import { setProcedureState } from '../../stores/procedureStore';
import { spacing } from '../../styles/tokens';
import Banner from '../common/Banner';
import SegmentedControl from '../common/SegmentedControl';

interface Props {
  procedure: Procedure;
  hasUntickedDeadlines: boolean;
}

const ProcedureStateSelector = ({ procedure, hasUntickedDeadlines }: Props) => {
  const { t } = useTranslation('tracker');
  const services = useServices();
  const isClosed = procedure.state === 'done' || procedure.state === 'abandoned';
  const isReminding = isProcedureReminding(procedure);

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('states.label')}
        options={PROCEDURE_STATES.map(state => ({ value: state, label: t(`states.${state}`) }))}
        value={procedure.state}
        onChange={state => setProcedureState(services, procedure.id, state)}
      />
      {isClosed && hasUntickedDeadlines && (
        <Banner
          tone="info"
          icon={isReminding ? 'bell' : 'bell-off'}
          message={t(isReminding ? 'stateNotes.continuing' : 'stateNotes.stopped')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.md } });

export default ProcedureStateSelector;
