import type { ErrorBoundaryProps } from 'expo-router';

import { MessageScreen } from '../common/message-screen';
import { AppShell } from './app-shell';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppShell>
      <MessageScreen
        icon="warning"
        iconColor="warning"
        title="This screen failed"
        message="Your sets are safe."
        mainAction={{ label: 'Try again', onPress: retry }}
      />
    </AppShell>
  );
}
