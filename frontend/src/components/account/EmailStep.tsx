import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SignIn } from '../../hooks/account/useSignIn';
import Button from '../common/Button';
import IconLine from '../common/IconLine';
import RequestErrorBanner from '../common/RequestErrorBanner';
import Screen from '../common/Screen';
import TextField from '../common/TextField';
import TextLink from '../common/TextLink';
import PlanSection from './PlanSection';

interface Props extends PropsWithChildren {
  signIn: SignIn;
}

/** `children` is shown under the title. */
const EmailStep = ({ signIn, children }: Props) => {
  const { t } = useTranslation('account');
  const { failure } = signIn;

  const footer = (
    <Button
      label={t('signIn.requestCode')}
      isBusy={signIn.pendingName === 'code'}
      onPress={signIn.requestCode}
    />
  );

  return (
    <Screen title={t('title')} subtitle={t('signIn.description')} footer={footer}>
      {children}
      {failure && <RequestErrorBanner error={failure.error} onRetry={failure.retry} />}
      <View>
        <TextField
          label={t('signIn.emailLabel')}
          hint={t('signIn.emailHint')}
          error={signIn.fieldError}
          value={signIn.emailText}
          onChangeText={signIn.changeEmailText}
          onSubmitEditing={signIn.requestCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <TextLink label={t('signIn.hasCode')} onPress={signIn.showCodeStep} />
        <IconLine icon="lock" isCaption text={t('signIn.privacy')} />
      </View>
      <PlanSection />
    </Screen>
  );
};

export default EmailStep;
