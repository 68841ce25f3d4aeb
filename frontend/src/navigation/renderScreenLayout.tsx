import type { ReactElement } from 'react';

import ScreenErrorBoundary from '../components/app/ScreenErrorBoundary';

export const renderScreenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
);
