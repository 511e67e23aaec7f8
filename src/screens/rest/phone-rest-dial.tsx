import { StyleSheet, View } from 'react-native';

import { createArcPath } from '../../components/arc';
import { CountdownRing } from '../../components/countdown-ring';
import { layout } from '../../components/layout';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { formatTimer } from '../common/format';
import { RestTimeNumeral } from './rest-status';
import type { RestModel } from './use-rest';

const MAX_DIAMETER = 280;
const MIN_DIAMETER = 168;
/** The height of everything else on Rest. On a short phone the dial shrinks to fit. */
const CONTROLS_HEIGHT = 440;

export function PhoneRestDial({ startedAtMs, endsAtMs, isOver, isTimerStopped }: RestModel) {
  const { height, insets, sizes } = useTheme();
  const freeHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const diameter = Math.max(MIN_DIAMETER, Math.min(MAX_DIAMETER, freeHeight));
  const strokeWidth = diameter / 20;
  const arc = createArcPath({
    center: diameter / 2,
    radius: (diameter - strokeWidth) / 2,
    startDegrees: 0,
    sweepDegrees: 360,
  });
  const bounds = { size: (sizes.timer * diameter) / MAX_DIAMETER, maxWidth: diameter * 0.72 };
  const total = formatTimer(Math.round((endsAtMs - startedAtMs) / 1000));

  return (
    <View style={[layout.center, styles.dial, { width: diameter, height: diameter, gap: diameter / 32 }]}>
      <CountdownRing
        shape={{ ...arc, width: diameter, height: diameter, strokeWidth }}
        startedAtMs={startedAtMs}
        endsAtMs={endsAtMs}
        isOver={isOver}
      />
      <Text role="heading" variant="label" color={isOver ? 'accent' : 'rest'} fitWidth={diameter / 2}>
        {isOver ? 'Rest over' : 'Rest'}
      </Text>
      {isTimerStopped ? (
        <Numeral {...bounds}>Ready</Numeral>
      ) : (
        <RestTimeNumeral {...bounds} endsAtMs={endsAtMs} />
      )}
      <Text variant="caption" fitWidth={diameter / 2}>
        {isTimerStopped ? 'when you are' : `${isOver ? 'rested' : 'of'} ${total}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center' } });
