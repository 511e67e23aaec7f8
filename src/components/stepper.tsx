import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCrownSteps } from './hooks/use-crown';
import { layout } from './layout';
import { RoundButton } from './round-button';
import { useTheme } from './theme';

export interface StepperControl {
  /** Completes the button names, as in "Increase weight". */
  name: string;
  onStep: (direction: 1 | -1) => void;
  canDecrease: boolean;
  canIncrease: boolean;
}

/** Minus and plus buttons around a value. On a watch the crown turns it too. */
export function Stepper({
  name,
  onStep,
  canDecrease,
  canIncrease,
  children,
}: StepperControl & { children: ReactNode }) {
  const { sizes } = useTheme();
  useCrownSteps((direction) => {
    if (direction === 1 ? canIncrease : canDecrease) onStep(direction);
  });

  return (
    <View style={layout.spreadRow}>
      <RoundButton
        label={`Decrease ${name}`}
        icon="minus"
        diameter={sizes.roundButton}
        onPress={() => onStep(-1)}
        isDisabled={!canDecrease}
        repeatsOnHold
      />
      {children}
      <RoundButton
        label={`Increase ${name}`}
        icon="plus"
        diameter={sizes.roundButton}
        onPress={() => onStep(1)}
        isDisabled={!canIncrease}
        repeatsOnHold
      />
    </View>
  );
}
