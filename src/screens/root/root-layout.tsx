import { use } from 'react';
import { match } from 'ts-pattern';

import { Spinner } from '../../components/spinner';
import { LaunchContext } from './app-providers';
import { AppShell } from './app-shell';
import { DatabaseErrorScreen } from './database-error-screen';
import { RootStack } from './root-stack';
import { RuntimeProvider } from './runtime-provider';

export function RootLayout() {
  return (
    <AppShell>
      {match(use(LaunchContext))
        .with({ status: 'loading' }, () => <Spinner />)
        .with({ status: 'failed' }, ({ error, relaunch }) => (
          <DatabaseErrorScreen error={error} onRetry={relaunch} />
        ))
        .with({ status: 'ready' }, ({ runtime }) => (
          <RuntimeProvider runtime={runtime}>
            <RootStack />
          </RuntimeProvider>
        ))
        .exhaustive()}
    </AppShell>
  );
}
