import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignIn } from '../../hooks/account/useSignIn';
import { fontFamilies, spacing, typography } from '../../styles/tokens';
import Button from '../common/Button';
import RequestErrorBanner from '../common/RequestErrorBanner';
import Screen from '../common/Screen';
import TextField from '../common/TextField';

interface Props {
  signIn: SignIn;
}

const CodeStep = ({ signIn }: Props) => {
  const { t } = useTranslation('account');
  const { failure, pendingName } = signIn;

  const footer = (
    <Button
      label={t('signIn.submit')}
      isBusy={pendingName === 'signIn'}
      onPress={signIn.submitCode}
    />
  );

  return (
    <Screen
      title={t('signIn.codeTitle')}
      subtitle={t('signIn.codeDescription', { email: signIn.recipient })}
      footer={footer}
    >
      {failure && <RequestErrorBanner error={failure.error} onRetry={failure.retry} />}
      <TextField
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint')}
        error={signIn.fieldError}
        value={signIn.code}
        onChangeText={signIn.changeCode}
        onSubmitEditing={signIn.submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('signIn.resend')}
          isBusy={pendingName === 'code'}
          onPress={signIn.requestCode}
        />
        <Button variant="tertiary" label={t('signIn.changeEmail')} onPress={signIn.showEmailStep} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.semiBold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
  actions: { gap: spacing.xs },
});

export default CodeStep;
