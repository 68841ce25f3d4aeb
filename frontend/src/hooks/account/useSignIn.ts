import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmail } from '../../domain/text/parseEmail';
import { describeApiError } from '../../i18n/describeApiError';
import { ApiError } from '../../services/api/apiError';
import { useRequest } from '../useRequest';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

const CODE_LENGTH = 6;

/** The two steps of sign-in: the address, then its code once `recipient` is set. */
export const useSignIn = (onSignedIn: () => void) => {
  const { t } = useTranslation('account');
  const { auth } = useServices();
  const showToast = useToast();
  const { pendingName, failure, runRequest, clearFailure } = useRequest<'code' | 'signIn'>();
  const [emailText, setEmailText] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  const clearErrors = (): void => {
    setFieldError(undefined);
    clearFailure();
  };

  const showStep = (email: string | null): void => {
    clearErrors();
    setCode('');
    setRecipient(email);
  };

  const validateEmail = (onValid: (email: string) => void): void => {
    const email = parseEmail(emailText);
    if (email === null) setFieldError(t('signIn.emailError'));
    else onValid(email);
  };

  const sendCode = (email: string): Promise<void> =>
    runRequest('code', async () => {
      await auth.requestCode({ email });
      showStep(email);
      if (recipient !== null) showToast(t('signIn.resent'));
    });

  const verifyCode = async (email: string): Promise<void> => {
    if (code.length < CODE_LENGTH) return setFieldError(t('signIn.codeError'));

    await runRequest('signIn', async () => {
      try {
        await auth.signIn({ email, code });
        showToast(t('signIn.success'));
        onSignedIn();
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'invalid_code')) throw error;
        setFieldError(describeApiError(error));
      }
    });
  };

  return {
    emailText,
    recipient,
    code,
    fieldError,
    pendingName,
    failure,
    changeEmailText: (text: string): void => {
      clearErrors();
      setEmailText(text);
    },
    /** Keeps the digits only, so that a code can be pasted with its spaces or its sentence. */
    changeCode: (text: string): void => {
      clearErrors();
      setCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH));
    },
    requestCode: (): void => validateEmail(sendCode),
    submitCode: (): void => validateEmail(verifyCode),
    showCodeStep: (): void => validateEmail(showStep),
    showEmailStep: (): void => showStep(null),
  };
};

export type SignIn = ReturnType<typeof useSignIn>;
