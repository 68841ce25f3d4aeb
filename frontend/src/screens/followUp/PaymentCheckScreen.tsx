import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import AmountField from '../../components/common/AmountField';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconLine from '../../components/common/IconLine';
import Screen from '../../components/common/Screen';
import PaymentResult from '../../components/followUp/PaymentResult';
import { parseAmount } from '../../domain/text/parseAmount';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { useQuestionSheet } from '../../hooks/profile/useQuestionSheet';
import type { ScreenProps } from '../../navigation/routes';

const PaymentCheckScreen = ({ route }: ScreenProps<'PaymentCheck'>) => {
  const { t } = useTranslation(['followUp', 'benefits', 'common']);
  const row = useResultSummary().rows.find(({ code }) => code === route.params.code);
  const { askQuestions, questionSheet } = useQuestionSheet();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);

  if (!row) {
    return (
      <Screen>
        <EmptyState illustration="search" title={t('benefits:detail.withdrawn')} />
      </Screen>
    );
  }

  const amount = text === submittedText ? parseAmount(text) : null;
  const submit = () => {
    Keyboard.dismiss();
    setSubmittedText(text);
  };

  return (
    <Screen
      title={t('payment.title')}
      subtitle={row.benefit.title}
      footer={!amount?.isValid && <Button label={t('payment.submit')} onPress={submit} />}
    >
      <AmountField
        label={t('payment.amount', { period: t(`common:periods.${row.benefit.period}`) })}
        hint={t('payment.amountHint')}
        error={amount?.isValid === false ? t(`common:inputErrors.${amount.error}`) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {amount?.isValid && (
        <PaymentResult row={row} paidAmount={amount.value} onAsk={askQuestions} />
      )}
      <IconLine isCaption icon="info" iconColor="textSecondary" text={t('payment.notice')} />
      {questionSheet}
    </Screen>
  );
};

export default PaymentCheckScreen;
