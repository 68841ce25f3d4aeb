import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ProcedureSummary } from '../../domain/procedures/sortProcedures';
import { spacing } from '../../styles/tokens';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ProcedureRow from './ProcedureRow';
import SwipeAction from './SwipeAction';

interface Props {
  summary: ProcedureSummary;
  onOpenMenu: () => void;
  onFinish: () => void;
  onDelete: () => void;
}

const ProcedureCard = ({ summary, onOpenMenu, onFinish, onDelete }: Props) => {
  const { t } = useTranslation(['tracker', 'common']);
  const { title, state } = summary.procedure;

  const renderActions = (_progress: unknown, _translation: unknown, row: SwipeableMethods) => {
    const closeAndRun = (action: () => void) => () => {
      row.close();
      action();
    };
    return (
      <>
        {state !== 'done' && (
          <SwipeAction
            icon="check"
            tone="success"
            label={t('row.finish')}
            onPress={closeAndRun(onFinish)}
          />
        )}
        <SwipeAction
          icon="trash-2"
          tone="danger"
          label={t('common:actions.delete')}
          onPress={closeAndRun(onDelete)}
        />
      </>
    );
  };

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderActions}
      containerStyle={styles.swipeable}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <ProcedureRow summary={summary} />
        </View>
        <IconButton
          icon="more-vertical"
          color="link"
          label={t('row.actions', { title })}
          onPress={onOpenMenu}
        />
      </Card>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  // The default clips the card's shadow.
  swipeable: { overflow: 'visible' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});

export default ProcedureCard;
