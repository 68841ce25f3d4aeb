import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../common/Banner';
import ErrorBoundary from './ErrorBoundary';

interface Props extends PropsWithChildren {
  /** Hides a failed card instead of reporting it. */
  isSilent?: boolean;
}

const CardErrorBoundary = ({ isSilent = false, children }: Props) => {
  const { t } = useTranslation();

  const renderFallback = (retry: () => void) =>
    !isSilent && (
      <Banner
        tone="danger"
        message={t('cardFailure')}
        action={{ label: t('actions.retry'), onPress: retry }}
      />
    );

  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
};

export default CardErrorBoundary;
