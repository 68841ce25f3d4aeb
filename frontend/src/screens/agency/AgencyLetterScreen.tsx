import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import DebtFields from '../../components/agency/DebtFields';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import TextField from '../../components/common/TextField';
import LetterEditor from '../../components/letters/LetterEditor';
import type { Reply } from '../../domain/agency/notice';
import { getReply, isReasonMissing, writeReply } from '../../domain/agency/writeReply';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { saveAgencyCase, useAgencyCase } from '../../stores/followUpStore';
import { useProfile } from '../../stores/profileStore';

const MAX_REASON_LENGTH = 3_000;

const AgencyLetterScreen = ({ navigation, route }: ScreenProps<'AgencyLetter'>) => {
  const { caseId, procedureId, kind } = route.params;
  const { t } = useTranslation('agency');
  const profile = useProfile();
  const today = useToday();
  const agencyCase = useAgencyCase(caseId);

  if (!agencyCase) {
    return (
      <Screen>
        <EmptyState illustration="search" title={t('letter.missing')} />
      </Screen>
    );
  }

  const reply = getReply(agencyCase, kind);
  const updateReply = (values: Partial<Reply>) =>
    saveAgencyCase(caseId, {
      ...agencyCase,
      replies: { ...agencyCase.replies, [kind]: { ...reply, ...values } },
    });

  return (
    <LetterEditor
      title={t(`letters.${kind}.title`)}
      content={writeReply(agencyCase, kind, profile)}
      draft={reply.draft}
      onChangeDraft={draft => updateReply({ draft })}
      fileName={`${t(`letters.${kind}.fileName`)}-${today}.pdf`}
      recipientHint={t('letter.recipientHint')}
      referenceLabel={t('letter.reference')}
      inputError={isReasonMissing(reply, kind) ? t('letter.reasonMissing') : undefined}
      nextAction={{
        label: t('letter.openProcedure'),
        onPress: () => navigation.navigate('ProcedureDetail', { procedureId }, { pop: true }),
      }}
    >
      {agencyCase.notice.kind !== 'decision' && (
        <DebtFields
          agencyCase={agencyCase}
          hasMonthlyPayment={kind === 'instalments'}
          onChange={values => saveAgencyCase(caseId, { ...agencyCase, ...values })}
        />
      )}
      <TextField
        multiline
        label={t(`letters.${kind}.reason`)}
        hint={t(`letters.${kind}.reasonHint`)}
        maxLength={MAX_REASON_LENGTH}
        style={styles.reason}
        value={reply.reason}
        onChangeText={reason => updateReply({ reason })}
      />
    </LetterEditor>
  );
};

const styles = StyleSheet.create({ reason: { minHeight: 96 } });

export default AgencyLetterScreen;
