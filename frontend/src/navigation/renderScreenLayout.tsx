import type { ReactElement } from 'react';

import ErrorBoundary from '../components/app/ErrorBoundary';
import ScreenFailure from '../components/app/ScreenFailure';

export const renderScreenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <ErrorBoundary renderFallback={retry => <ScreenFailure onRetry={retry} />}>
    {children}
  </ErrorBoundary>
);
