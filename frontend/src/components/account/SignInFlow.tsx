import type { PropsWithChildren } from 'react';

import { useSignIn } from '../../hooks/account/useSignIn';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

interface Props extends PropsWithChildren {
  onSignedIn: () => void;
}

/** `children` is shown on the first step. */
const SignInFlow = ({ onSignedIn, children }: Props) => {
  const signIn = useSignIn(onSignedIn);

  if (signIn.recipient !== null) return <CodeStep signIn={signIn} />;
  return <EmailStep signIn={signIn}>{children}</EmailStep>;
};

export default SignInFlow;
