import type { Action } from '../../components/button';
import { EmptyState, type EmptyStateProps } from '../../components/empty-state';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { Spinner } from '../../components/spinner';
import { useTheme } from '../../components/theme';
import { SwipeBack } from '../../components/watch/swipe-back';
import { WatchPage } from '../../components/watch/watch-page';

interface MessageScreenProps extends EmptyStateProps {
  screenTitle?: string;
  /** Shows a spinner instead of the message. */
  isLoading?: boolean;
  mainAction?: Action;
  onBack?: () => void;
}

/** A screen that has only a short message: an empty list, or a problem and a way forward. */
export function MessageScreen({
  screenTitle,
  isLoading,
  mainAction,
  onBack,
  ...message
}: MessageScreenProps) {
  const props = {
    title: screenTitle,
    mainAction: isLoading ? undefined : mainAction,
    children: isLoading ? <Spinner /> : <EmptyState {...message} />,
  };
  if (!useTheme().isWatch) return <PhoneScreen {...props} onBack={onBack} />;
  return (
    <SwipeBack onBack={onBack}>
      <WatchPage {...props} />
    </SwipeBack>
  );
}
