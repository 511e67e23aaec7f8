import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { DatabaseError } from '../../storage/database-error';
import type { AppRuntime } from '../../workout/launch-app';
import { RuntimeContext } from '../common/runtime';

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Queries read a local database, whose content changes only with a commit.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // A DatabaseError reaches its own screen through `launchApp`'s damage listener.
        throwOnError: (error) => !(error instanceof DatabaseError),
      },
    },
  });
}

export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: AppRuntime }>) {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => runtime.history.subscribe(() => void queryClient.invalidateQueries()),
    [runtime, queryClient],
  );
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
