import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Benefit } from '../../domain/content/benefitSchema';
import type { UpcomingRight } from '../../domain/followUp/rightsSchema';
import { findPlannedProcedure, planBenefitProcedure } from '../../domain/procedures/procedure';
import { formatDate } from '../../domain/text/formatDate';
import { useStartProcedure } from '../../hooks/tracker/useStartProcedure';
import { useServices } from '../../hooks/useServices';
import { dismissUpcomingRight } from '../../stores/followUpStore';
import { addDeadline, useProcedureStore } from '../../stores/procedureStore';
import { useProfile } from '../../stores/profileStore';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import TextLink from '../common/TextLink';

interface Props {
  right: UpcomingRight;
  benefit: Benefit;
}

const UpcomingRightCard = ({ right: { code, date, cause }, benefit }: Props) => {
  const { t } = useTranslation('followUp');
  const services = useServices();
  const profile = useProfile();
  const openProcedure = useStartProcedure();
  const procedure = useProcedureStore(({ procedures }) =>
    findPlannedProcedure(procedures, { benefitCode: code })
  );

  const createReminder = () => {
    const deadline = { label: t('upcoming.deadline'), dueDate: date };
    // The benefit's own deadlines are those that follow the opening of the right.
    const plan = planBenefitProcedure(code, benefit, profile, date);
    if (procedure) addDeadline(services, procedure.id, deadline);
    openProcedure({ ...plan, deadlines: [deadline, ...(plan.deadlines ?? [])] });
    dismissUpcomingRight(code);
  };

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{benefit.title}</AppText>
      <IconLine icon="calendar" text={t('upcoming.date', { date: formatDate(date) })} />
      <AppText variant="caption" color="textSecondary">
        {t('upcoming.reason', { context: cause })}
      </AppText>
      <View style={styles.actions}>
        <TextLink icon="bell" label={t('upcoming.remind')} onPress={createReminder} />
        <TextLink label={t('upcoming.dismiss')} onPress={() => dismissUpcomingRight(code)} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default UpcomingRightCard;
