import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../components/alert-text';
import { useAnnouncement } from '../../components/hooks/use-announcement';
import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useWidthBetweenButtons, WatchPage } from '../../components/watch/watch-page';
import { formatSet } from '../common/format';
import { useDisplayUnit, useWorkoutState } from '../common/runtime';
import { ModeAndTime } from './mode-and-time';
import { RepCountRow } from './rep-count';
import { type ActiveSetModel, NO_MOVEMENT_MESSAGE, SENSOR_OFF_MESSAGE } from './use-active-set';

function useWarning({ set, isMovementMissing }: ActiveSetModel): string | undefined {
  const hasUnwrittenChanges = useWorkoutState((state) => state.hasUnwrittenChanges);
  if (isMovementMissing) return NO_MOVEMENT_MESSAGE;
  if (hasUnwrittenChanges) return 'Storage full';
  return set.hasSampleGap ? 'Check the count' : undefined;
}

/** In auto mode a touch asks first, because a sleeve can make one, unless the no-movement hint is shown. */
function getRepAreaAction({ set, isMovementMissing, switchToTapsAction, tapAction }: ActiveSetModel) {
  if (set.countMode === 'tap') return tapAction;
  if (isMovementMissing) return switchToTapsAction;
  return { label: 'Change counting mode', onPress: () => router.navigate('/switch-to-taps') };
}

export function WatchActiveSet(model: ActiveSetModel) {
  const { width, sizes } = useTheme();
  const numeralWidth = useWidthBetweenButtons();
  const unit = useDisplayUnit();
  const warning = useWarning(model);
  const { set, lastTimeSet } = model;
  useAnnouncement(warning ?? null);

  if (model.isSensorUnavailable) {
    return (
      <WatchPage mainAction={model.switchToTapsAction}>
        <Icon name="auto" color="warning" size={30} />
        <AlertText variant="title" isCentered style={styles.sensorMessage}>
          {SENSOR_OFF_MESSAGE}
        </AlertText>
      </WatchPage>
    );
  }

  const firstTimeCaption = set.countMode === 'tap' ? 'Double-tap to count' : 'reps';
  return (
    <WatchPage title={model.exercise.name} status={<ModeAndTime {...set} />} mainAction={model.mainAction}>
      <Touchable {...getRepAreaAction(model)} style={layout.overlay} />
      <RepCountRow size={sizes.repCount} maxWidth={numeralWidth} buttonDiameter={sizes.roundButton} />
      <View style={[layout.ignoreTouches, styles.caption]}>
        <Text
          variant={warning ? 'tag' : 'caption'}
          color={warning ? 'warning' : 'secondary'}
          fitWidth={width * 0.8}
        >
          {warning ?? (lastTimeSet ? `Last: ${formatSet(lastTimeSet, unit)}` : firstTimeCaption)}
        </Text>
      </View>
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  sensorMessage: { marginTop: 6, paddingHorizontal: 16 },
  caption: { marginTop: 3 },
});
