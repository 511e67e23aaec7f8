import { View } from 'react-native';

import { useAnnouncement } from '../../components/hooks/use-announcement';
import { layout } from '../../components/layout';
import { Numeral } from '../../components/numeral';
import { Pulse } from '../../components/pulse';
import { RoundButton } from '../../components/round-button';
import { MAX_REPS } from '../../domain/limits';
import { formatCount } from '../common/format';
import { useController, useWorkoutState } from '../common/runtime';
import { selectRepCount } from './use-active-set';

interface RepCountProps {
  size: number;
  maxWidth: number;
}

function RepCount(props: RepCountProps) {
  const repCount = useWorkoutState(selectRepCount);
  useAnnouncement(repCount > 0 ? String(repCount) : null);
  return (
    <View accessible aria-label={formatCount(repCount, 'rep')} style={layout.ignoreTouches}>
      <Pulse key={repCount}>
        <Numeral {...props} color={repCount > 0 ? 'accent' : 'inactive'}>
          {String(repCount)}
        </Numeral>
      </Pulse>
    </View>
  );
}

const CORRECTIONS = {
  remove: { delta: -1, limit: 0, text: '−1', label: 'Remove a rep' },
  add: { delta: 1, limit: MAX_REPS, text: '+1', label: 'Add a rep' },
} as const;

function CorrectionButton({ kind, diameter }: { kind: keyof typeof CORRECTIONS; diameter: number }) {
  const { delta, limit, ...buttonProps } = CORRECTIONS[kind];
  const controller = useController();
  const isAtLimit = useWorkoutState((state) => selectRepCount(state) === limit);
  return (
    <RoundButton
      {...buttonProps}
      diameter={diameter}
      isDisabled={isAtLimit}
      onPress={() => controller.correctReps(delta)}
    />
  );
}

/** The live count between its −1 and +1 buttons. Other touches pass through to the rep area behind it. */
export function RepCountRow({ buttonDiameter, ...countProps }: RepCountProps & { buttonDiameter: number }) {
  return (
    <View style={[layout.spreadRow, layout.passTouches]}>
      <CorrectionButton kind="remove" diameter={buttonDiameter} />
      <RepCount {...countProps} />
      <CorrectionButton kind="add" diameter={buttonDiameter} />
    </View>
  );
}
