import type { ReactNode } from 'react';

import { Stat } from '../stat';
import { Stepper, type StepperControl } from '../stepper';
import { TARGET_SIZE, useTheme } from '../theme';
import { SwipeBack } from './swipe-back';
import { WATCH_PAGE_MARGIN, WatchPage } from './watch-page';

interface StepperPageProps {
  title: string;
  value: string;
  unit: string;
  stepper: StepperControl;
  onDone: () => void;
  /** One row of controls under the stepper. */
  children?: ReactNode;
}

/** A whole watch screen for changing one value. */
export function StepperPage({ title, value, unit, stepper, onDone, children }: StepperPageProps) {
  const { width, sizes } = useTheme();
  return (
    <SwipeBack onBack={onDone}>
      <WatchPage title={title} mainAction={{ label: 'Done', onPress: onDone }}>
        <Stepper {...stepper}>
          <Stat
            value={value}
            label={unit}
            size={sizes.timer}
            maxWidth={width - 2 * (WATCH_PAGE_MARGIN + TARGET_SIZE)}
          />
        </Stepper>
        {children}
      </WatchPage>
    </SwipeBack>
  );
}
