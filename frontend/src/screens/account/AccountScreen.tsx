import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SignedInAccount from '../../components/account/SignedInAccount';
import SignInFlow from '../../components/account/SignInFlow';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import { useSessionStore } from '../../stores/sessionStore';

const SKELETON_HEIGHTS = [72, 220];

const AccountScreen = () => {
  const { t } = useTranslation('account');
  const { isLoaded, email } = useSessionStore();
  const [isDeletionRefused, setIsDeletionRefused] = useState(false);

  if (!isLoaded) {
    return (
      <Screen title={t('title')}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  if (email !== null) {
    return <SignedInAccount email={email} onDeletionRefused={() => setIsDeletionRefused(true)} />;
  }
  return (
    <SignInFlow onSignedIn={() => setIsDeletionRefused(false)}>
      {isDeletionRefused && (
        <Banner
          tone="danger"
          title={t('deletion.refused')}
          message={t('apiErrors.invalid_token')}
        />
      )}
    </SignInFlow>
  );
};

export default AccountScreen;
