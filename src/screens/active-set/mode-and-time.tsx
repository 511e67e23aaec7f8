import { View } from 'react-native';

import { useCurrentTime } from '../../components/hooks/use-current-time';
import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import type { CountMode } from '../../domain/exercises';
import { COUNT_MODE_OPTIONS } from '../common/count-modes';
import { formatTimer } from '../common/format';

function ElapsedTime({ startedAtMs }: { startedAtMs: number }) {
  return formatTimer((useCurrentTime(startedAtMs, 1000) - startedAtMs) / 1000);
}

/** "Auto · 0:24" */
export function ModeAndTime({ countMode, startedAt }: { countMode: CountMode; startedAt: string }) {
  const { isWatch, sizes } = useTheme();
  const { label, icon, iconColor } = COUNT_MODE_OPTIONS[countMode];
  return (
    <View style={layout.centeredRow}>
      {!isWatch && <Icon name={icon} color={iconColor} size={sizes.body} />}
      <Text variant="status" color={isWatch ? iconColor : 'text'} isTabular>
        {label} · <ElapsedTime startedAtMs={Date.parse(startedAt)} />
      </Text>
    </View>
  );
}
