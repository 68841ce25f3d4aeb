import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ProcedureSummary } from '../../domain/procedures/sortProcedures';
import { useIsCompact } from '../../hooks/useIsCompact';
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
  const isCompact = useIsCompact();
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
      <Card style={[styles.card, !isCompact && styles.wideCard]}>
        <View style={!isCompact && styles.wideRow}>
          <ProcedureRow summary={summary} />
        </View>
        <View style={isCompact && styles.compactMenu}>
          <IconButton
            icon={isCompact ? 'more-horizontal' : 'more-vertical'}
            color="link"
            label={t('row.actions', { title })}
            onPress={onOpenMenu}
          />
        </View>
      </Card>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  // The default clips the card's shadow.
  swipeable: { overflow: 'visible' },
  card: { gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.xs },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  wideRow: { flex: 1 },
  compactMenu: { alignSelf: 'flex-end' },
});

export default ProcedureCard;
