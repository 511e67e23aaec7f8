import { MessageScreen } from '../common/message-screen';
import { goBack, resetStack } from '../common/navigation';

const HOME_ACTION = { label: 'Go to Home', onPress: () => resetStack('/') };

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon="notFound"
      title="Nothing here"
      message="That link has no screen."
      mainAction={HOME_ACTION}
      onBack={goBack}
    />
  );
}

/** Stands in for a screen whose workout or set is still loading, or does not exist. */
export function MissingWorkoutScreen({ isLoading }: { isLoading: boolean }) {
  return (
    <MessageScreen
      icon="notFound"
      title="Workout not found"
      isLoading={isLoading}
      message="It may have been deleted."
      mainAction={HOME_ACTION}
      onBack={goBack}
    />
  );
}
