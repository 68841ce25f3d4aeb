import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import ChoiceField from '../../components/common/ChoiceField';
import DateField from '../../components/common/DateField';
import Screen from '../../components/common/Screen';
import { findRegime, listNoticeKinds, type NoticeKind, REGIMES } from '../../domain/agency/notice';
import { parsePastDate } from '../../domain/text/parseDate';
import { useScrollToTarget } from '../../hooks/useScrollToTarget';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';

const AgencyReplyScreen = ({ navigation, route }: ScreenProps<'AgencyReply'>) => {
  const { sender, sheetId, amount = null, deadline = null } = route.params ?? {};
  const { t } = useTranslation(['agency', 'common']);
  const { scrollRef, contentRef, targetRef, requestCount, scrollToTarget } = useScrollToTarget();
  const [regime, setRegime] = useState(findRegime(sender, sheetId));
  const [selectedKind, setSelectedKind] = useState<NoticeKind | null>(null);
  const [dateText, setDateText] = useState('');

  const kinds = listNoticeKinds(regime);
  const kind = kinds.find(value => value === selectedKind);
  const date = parsePastDate(dateText, useToday());
  const areErrorsShown = requestCount > 0;

  const getChoiceError = (value: unknown) =>
    areErrorsShown && !value ? t('form.errors.choice_empty') : undefined;
  const getDateError = () => {
    if (!areErrorsShown || date.isValid) return undefined;
    return date.error === 'date_future'
      ? t('form.errors.date_future')
      : t(`common:inputErrors.${date.error}`);
  };

  const submit = () => {
    if (!regime || !kind || !date.isValid) return scrollToTarget();
    navigation.navigate('AgencyDeadlines', {
      notice: { regime, kind, receivedDate: date.value, amount, printedDeadline: deadline },
    });
  };

  return (
    <Screen
      title={t('entry.title')}
      subtitle={t('form.subtitle')}
      scrollRef={scrollRef}
      footer={<Button label={t('form.submit')} onPress={submit} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.form}>
        <View ref={regime ? undefined : targetRef} collapsable={false}>
          <ChoiceField
            label={t('form.regime')}
            error={getChoiceError(regime)}
            options={REGIMES.map(value => ({ value, label: t(`regimes.${value}`) }))}
            value={regime}
            onChange={setRegime}
          />
        </View>
        <View ref={regime && !kind ? targetRef : undefined} collapsable={false}>
          <ChoiceField
            label={t('form.kind')}
            error={getChoiceError(kind)}
            options={kinds.map(value => ({
              value,
              label: t(`kinds.${value}.label`),
              description: t(`kinds.${value}.description`),
            }))}
            value={kind}
            onChange={setSelectedKind}
          />
        </View>
        <View ref={regime && kind ? targetRef : undefined} collapsable={false}>
          <DateField
            label={t('form.receivedDate')}
            hint={t('form.receivedDateHint')}
            error={getDateError()}
            value={dateText}
            onChangeText={setDateText}
          />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({ form: { gap: spacing.xl } });

export default AgencyReplyScreen;
