import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MINUTE_MS } from '../../domain/durations';
import { getLocalTime } from '../../domain/local-time';
import { useServices } from '../../services/services-context';
import { useCurrentTime } from '../hooks/use-current-time';
import { layout } from '../layout';
import { Text } from '../text';
import { type ColorName, useTheme } from '../theme';

/** The part of a round screen's width that is visible at the height of the title. */
const ROUND_TITLE_WIDTH_FRACTION = 0.64;

function TimeOfDay() {
  const { clock } = useServices();
  const nowMs = useCurrentTime(0, MINUTE_MS);
  return (
    <Text variant="status" color="secondary">
      {getLocalTime(nowMs, clock.getUtcOffsetMinutes()).format('h:mm')}
    </Text>
  );
}

export interface WatchHeaderProps {
  title?: string;
  titleColor?: ColorName;
  /** Replaces the time of day. */
  status?: ReactNode;
}

export function WatchHeader({ title, titleColor, status }: WatchHeaderProps) {
  const { width, height, isRound } = useTheme();
  return (
    <View style={[layout.center, { gap: height * 0.015, paddingTop: height * 0.03 }]}>
      {status ?? <TimeOfDay />}
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          color={titleColor}
          fitWidth={width * (isRound ? ROUND_TITLE_WIDTH_FRACTION : 0.9)}
        >
          {title}
        </Text>
      )}
    </View>
  );
}
