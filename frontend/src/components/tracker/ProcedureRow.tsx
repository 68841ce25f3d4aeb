import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProcedureSummary } from '../../domain/procedures/sortProcedures';
import { formatDate } from '../../domain/text/formatDate';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import DueBadge from './DueBadge';

interface Props {
  summary: ProcedureSummary;
}

const ProcedureRow = ({ summary: { procedure, nextDeadline } }: Props) => {
  const { t } = useTranslation('tracker');
  const navigation = useNavigation();
  const { state } = procedure;
  const isClosed = state === 'done' || state === 'abandoned';

  const footer = (
    <View style={styles.footer}>
      {nextDeadline && <DueBadge dueDate={nextDeadline.dueDate} />}
      {nextDeadline && (
        <AppText variant="caption" color="textSecondary">
          {formatDate(nextDeadline.dueDate)}
        </AppText>
      )}
      {state === 'done' && <Badge tone="success" icon="check" label={t('states.done')} />}
      {state === 'abandoned' && <Badge tone="neutral" icon="slash" label={t('states.abandoned')} />}
    </View>
  );

  return (
    <ListRow
      title={procedure.title}
      caption={nextDeadline?.label ?? (isClosed ? undefined : t('row.noDeadline'))}
      footer={(nextDeadline !== null || isClosed) && footer}
      onPress={() => navigation.navigate('ProcedureDetail', { procedureId: procedure.id })}
    />
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});

export default ProcedureRow;
