import AppProviders from './components/app/AppProviders';
import StorageFailure from './components/app/StorageFailure';
import LockGate from './components/lock/LockGate';
import { useLaunch } from './hooks/app/useLaunch';
import AppNavigation from './navigation/AppNavigation';
import type { Services } from './services/services';

interface Props {
  services: Services;
}

const LaunchedApp = () => {
  const { status, retry, continueWithoutUnreadableData } = useLaunch();

  if (status === 'loading') return null;
  if (status === 'unreadable') {
    return <StorageFailure onRetry={retry} onContinue={continueWithoutUnreadableData} />;
  }
  return (
    <LockGate>
      <AppNavigation />
    </LockGate>
  );
};

const App = ({ services }: Props) => (
  <AppProviders services={services}>
    <LaunchedApp />
  </AppProviders>
);

export default App;
