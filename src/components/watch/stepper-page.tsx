import type { ReactNode } from 'react';

import { Numeral, Quantity } from '../numeral';
import { Stepper, type StepperControl } from '../stepper';
import { useTheme } from '../theme';
import { SwipeBack } from './swipe-back';
import { useWidthBetweenButtons, WatchPage } from './watch-page';

interface StepperPageProps {
  title: string;
  value: string;
  unit?: string;
  stepper: StepperControl;
  onBack: () => void;
  /** Defaults to `onBack`. */
  onDone?: () => void;
  /** One row of controls under the stepper. */
  children?: ReactNode;
}

/** A whole watch screen for changing one value. */
export function StepperPage({
  title,
  value,
  unit,
  stepper,
  onBack,
  onDone = onBack,
  children,
}: StepperPageProps) {
  const { sizes } = useTheme();
  const numeralWidth = useWidthBetweenButtons();
  const bounds = { size: sizes.timer, maxWidth: numeralWidth };
  return (
    <SwipeBack onBack={onBack}>
      <WatchPage title={title} mainAction={{ label: 'Done', onPress: onDone }}>
        <Stepper {...stepper}>
          {unit === undefined ? (
            <Numeral {...bounds}>{value}</Numeral>
          ) : (
            <Quantity {...bounds} unit={unit}>
              {value}
            </Quantity>
          )}
        </Stepper>
        {children}
      </WatchPage>
    </SwipeBack>
  );
}
