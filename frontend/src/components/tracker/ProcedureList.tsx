import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Procedure, ProcedureState } from '../../domain/procedures/procedure';
import type { ProcedureSummary } from '../../domain/procedures/sortProcedures';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { setProcedureState } from '../../stores/procedureStore';
import { spacing } from '../../styles/tokens';
import EmptyState from '../common/EmptyState';
import { screenContentStyle } from '../common/ScreenFrame';
import SegmentedControl from '../common/SegmentedControl';
import DeleteProcedureSheet from './DeleteProcedureSheet';
import ProcedureCard from './ProcedureCard';
import ProcedureMenuSheet from './ProcedureMenuSheet';
import ReminderStatusBanner from './ReminderStatusBanner';

interface Props {
  /** The most urgent first. */
  summaries: ProcedureSummary[];
}

const SEGMENTS = ['todo', 'in_progress', 'done'] as const;

type Segment = (typeof SEGMENTS)[number];

const getSegment = ({ procedure: { state } }: ProcedureSummary): Segment =>
  state === 'abandoned' ? 'done' : state;

const ProcedureList = ({ summaries }: Props) => {
  const { t } = useTranslation('tracker');
  const services = useServices();
  const showToast = useToast();
  const [chosenSegment, setChosenSegment] = useState<Segment | null>(null);
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'delete'; procedure: Procedure } | null>(
    null
  );

  // Until the user chooses, the list shows the segment of the most urgent procedure.
  const segment = chosenSegment ?? (summaries[0] ? getSegment(summaries[0]) : 'todo');
  const listSegment = (value: Segment) =>
    summaries.filter(summary => getSegment(summary) === value);
  const closeSheet = () => setSheet(null);

  const changeState = (procedure: Procedure, state: ProcedureState) => {
    setChosenSegment(segment);
    setProcedureState(services, procedure.id, state);
    closeSheet();
    showToast(t('row.stateChanged', { state: t(`states.${state}`) }));
  };

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        label={t('segments.label')}
        options={SEGMENTS.map(value => ({
          value,
          label: t('segments.option', {
            label: t(`segments.${value}`),
            total: listSegment(value).length,
          }),
        }))}
        value={segment}
        onChange={setChosenSegment}
      />
      {summaries[0]?.nextDeadline && <ReminderStatusBanner />}
    </View>
  );

  return (
    <>
      <FlatList
        data={listSegment(segment)}
        keyExtractor={summary => summary.procedure.id}
        contentContainerStyle={[screenContentStyle, styles.list]}
        ListHeaderComponent={header}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={3}
        ListEmptyComponent={<EmptyState illustration="calendar" title={t(`empty.${segment}`)} />}
        renderItem={({ item }) => (
          <ProcedureCard
            summary={item}
            onOpenMenu={() => setSheet({ kind: 'menu', procedure: item.procedure })}
            onFinish={() => changeState(item.procedure, 'done')}
            onDelete={() => setSheet({ kind: 'delete', procedure: item.procedure })}
          />
        )}
      />
      {sheet?.kind === 'menu' && (
        <ProcedureMenuSheet
          procedure={sheet.procedure}
          onChangeState={state => changeState(sheet.procedure, state)}
          onDelete={() => setSheet({ ...sheet, kind: 'delete' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'delete' && (
        <DeleteProcedureSheet
          procedure={sheet.procedure}
          onDeleted={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.xs },
});

export default ProcedureList;
