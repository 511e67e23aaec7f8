import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import type { Services } from '../../services/services';
import { ServicesContext } from '../../services/services-context';
import type { DatabaseError } from '../../storage/database-error';
import { type AppRuntime, launchApp } from '../../workout/launch-app';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: DatabaseError; relaunch: () => void };

export const LaunchContext = createContext<LaunchState>({ status: 'loading' });

// Android can recreate the activity in a running process. The new app waits for the old one's last write.
let previousShutdown: Promise<unknown> = Promise.resolve();

function useLaunch(services: Services): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    let openRuntime: AppRuntime | undefined;

    async function closeRuntime() {
      const runtime = openRuntime;
      openRuntime = undefined;
      await runtime?.close().catch(console.warn);
    }

    function relaunch() {
      setState({ status: 'loading' });
      setAttemptIndex(attemptIndex + 1);
    }

    // The databases are closed before the error screen appears, because it may rename one of them.
    async function handleFailure(error: DatabaseError) {
      setState({ status: 'loading' });
      await closeRuntime();
      setState({ status: 'failed', error, relaunch });
    }

    const launch = previousShutdown
      .then(() => launchApp(services, handleFailure))
      .then((runtime) => {
        openRuntime = runtime;
        setState({ status: 'ready', runtime });
      }, handleFailure);
    return () => {
      previousShutdown = launch.then(closeRuntime);
    };
  }, [services, attemptIndex]);

  return state;
}

/** Sits above the router, so that a running set outlives a render error in any screen. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <LaunchContext value={useLaunch(services)}>{children}</LaunchContext>
    </ServicesContext>
  );
}
