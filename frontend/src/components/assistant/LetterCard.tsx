import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isAgency, type LetterDetails } from '../../domain/assistant/letterDetails';
import type { Exchange } from '../../domain/assistant/topic';
import { formatDate } from '../../domain/text/formatDate';
import { formatExactEuros } from '../../domain/text/formatNumber';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { startProcedure, useProcedureStore } from '../../stores/procedureStore';
import { updateExchange } from '../../stores/topicStore';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import ValueRow from '../common/ValueRow';
import LetterEditor from './LetterEditor';

interface Props {
  exchange: Exchange;
  letter: LetterDetails;
}

/** What was read on a letter, to confirm or correct, and to put in the tracker. */
const LetterCard = ({ exchange, letter }: Props) => {
  const { t } = useTranslation(['assistant', 'agency']);
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const procedure = useProcedureStore(({ procedures }) =>
    procedures.find(({ id }) => id === exchange.procedureId)
  );
  const { sender, amount, deadline } = letter;
  const sheetId = exchange.answer?.sourceIds[0];

  const trackDeadline = (dueDate: string) => {
    const name = t(`letter.procedureTitles.${sender ?? 'other'}`);
    const procedureId = startProcedure(services, {
      title: amount === null ? name : `${name} (${formatExactEuros(amount)})`,
      deadlines: [{ label: t('letter.deadlineLabel'), dueDate }],
    });
    updateExchange(exchange.id, { procedureId });
    showToast(t('letter.tracked'));
  };

  const missingValue = t('letter.notFound');

  return (
    <Card>
      <View>
        <AppText variant="heading" role="heading" aria-level={2}>
          {t('letter.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('letter.advice')}
        </AppText>
      </View>
      <View>
        <ValueRow
          label={t('letter.sender')}
          value={sender === null ? missingValue : t(`letter.senders.${sender}`)}
        />
        <ValueRow
          label={t('letter.amount')}
          value={amount === null ? missingValue : formatExactEuros(amount)}
        />
        <ValueRow
          label={t('letter.deadline')}
          value={deadline === null ? missingValue : formatDate(deadline)}
        />
      </View>
      {deadline !== null && deadline < today && !procedure && (
        <Banner tone="warning" message={t('letter.pastDeadline')} />
      )}
      {procedure && (
        <Button
          variant="secondary"
          icon="check-square"
          label={t('letter.openProcedure')}
          onPress={() => navigation.navigate('ProcedureDetail', { procedureId: procedure.id })}
        />
      )}
      {!procedure && deadline !== null && (
        <Button
          variant="secondary"
          icon="bell"
          label={t('letter.track')}
          onPress={() => trackDeadline(deadline)}
        />
      )}
      {isAgency(sender) && (
        <Button
          variant="secondary"
          icon="edit-3"
          label={t('agency:entry.title')}
          onPress={() => navigation.navigate('AgencyReply', { sender, amount, deadline, sheetId })}
        />
      )}
      {!procedure && (
        <Button
          variant="tertiary"
          label={t(deadline === null ? 'letter.complete' : 'letter.correct')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <LetterEditor
          letter={letter}
          onSave={corrected => updateExchange(exchange.id, { letter: corrected })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
};

export default LetterCard;
