import { useState } from 'react';

import { useTheme } from '../../components/theme';
import { StepperPage } from '../../components/watch/stepper-page';
import { WatchChip } from '../../components/watch/watch-chip';
import { WEIGHT_RESOLUTION } from '../../domain/limits';
import { PLATE_STEP } from '../../domain/weights';
import { goBack } from '../common/navigation';
import { createWeightStepper, type WeightControl } from './weight-control';

/** A watch has no keypad, so a second step size makes every weight reachable. */
export function WatchWeightPage({ control }: { control: WeightControl }) {
  const { width } = useTheme();
  const [isFineStep, setIsFineStep] = useState(false);
  const stepSize = isFineStep ? WEIGHT_RESOLUTION : PLATE_STEP[control.unit];
  return (
    <StepperPage
      title={`Weight in ${control.unit}`}
      value={control.text}
      stepper={createWeightStepper(control, stepSize)}
      onBack={goBack}
    >
      <WatchChip
        label={`Step ${stepSize}, change step size`}
        text={`Step ${stepSize}`}
        icon="swap"
        maxWidth={width * 0.6}
        onPress={() => setIsFineStep(!isFineStep)}
      />
    </StepperPage>
  );
}
