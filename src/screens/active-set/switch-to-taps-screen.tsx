import { Confirmation } from '../../components/confirmation';
import { goBack } from '../common/navigation';
import { useController } from '../common/runtime';

export function SwitchToTapsScreen() {
  const controller = useController();

  function switchToTaps() {
    void controller.switchToTapMode();
    goBack();
  }

  return (
    <Confirmation
      title="Count by taps?"
      message="Your reps so far are kept."
      action={{ label: 'Use taps', icon: 'tap', onPress: switchToTaps }}
      onCancel={goBack}
    />
  );
}
