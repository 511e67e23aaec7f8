import type { ReactNode } from 'react';

import type { Action } from '../../components/button';
import { EmptyState, type EmptyStateProps } from '../../components/empty-state';
import { Screen } from '../../components/screen';

interface MessageScreenProps extends EmptyStateProps {
  mainAction: Action;
  onBack?: () => void;
  children?: ReactNode;
}

/** A screen that explains a problem and offers a way forward. */
export function MessageScreen({ mainAction, onBack, children, ...message }: MessageScreenProps) {
  return (
    <Screen mainAction={mainAction} onBack={onBack}>
      <EmptyState {...message} />
      {children}
    </Screen>
  );
}
