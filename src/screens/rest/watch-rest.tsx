import { StyleSheet, View } from 'react-native';

import { createOpenRectanglePath, createArcPath } from '../../components/arc';
import { CountdownRing, type RingShape } from '../../components/countdown-ring';
import { layout } from '../../components/layout';
import { ActionRow, ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { RoundButton } from '../../components/round-button';
import { Text } from '../../components/text';
import { TARGET_SIZE, useTheme } from '../../components/theme';
import { EdgeButton } from '../../components/watch/edge-button';
import { WatchChip } from '../../components/watch/watch-chip';
import { WatchScreen } from '../../components/watch/watch-screen';
import { formatSet, joinLabel } from '../common/format';
import { goBack, openNextWeight, openSetEditor } from '../common/navigation';
import { useNextWeightControl } from '../weight/weight-control';
import { RestTimeNumeral } from './rest-status';
import { ALERT_DENIED_MESSAGE, type RestModel } from './use-rest';

const RING_WIDTH = 5;
/** Leaves room for the Skip button under the ring of a rectangular watch. */
const RECTANGULAR_RING_GAP = 54;

function useRingShape(): RingShape {
  const { width, height, isRound } = useTheme();
  const path = isRound
    ? createArcPath({ center: width / 2, radius: width / 2 - 4, startDegrees: 228, sweepDegrees: 264 })
    : createOpenRectanglePath(width, height - RECTANGULAR_RING_GAP, 9, 34);
  return { ...path, width, height, strokeWidth: RING_WIDTH };
}

export function WatchRest({ set, marker, actions, isAlertDenied, startedAtMs, endsAtMs }: RestModel) {
  const { width, height, sizes, isRound } = useTheme();
  const nextWeight = useNextWeightControl(set.exerciseId);
  const ringShape = useRingShape();
  const setText = formatSet(set, nextWeight.unit);
  const timerMargin = isRound ? width * 0.052 : 12;
  const buttonDiameter = Math.round(width * 0.185);

  const firstPage = (
    <View style={[styles.page, { width, height }]}>
      <CountdownRing shape={ringShape} startedAtMs={startedAtMs} endsAtMs={endsAtMs} isOver={false} />
      <View style={[styles.content, { paddingTop: height * 0.125 }]}>
        <Text role="heading" variant="title" color={isAlertDenied ? 'warning' : 'rest'}>
          {isAlertDenied ? 'Alerts off' : 'Rest'}
        </Text>
        <View style={[layout.spreadRow, styles.timerRow, { paddingHorizontal: timerMargin }]}>
          <RoundButton {...actions.shorten} text="−15" diameter={buttonDiameter} />
          <RestTimeNumeral
            endsAtMs={endsAtMs}
            size={sizes.timer}
            maxWidth={width - 2 * (timerMargin + TARGET_SIZE)}
          />
          <RoundButton {...actions.extend} text="+15" diameter={buttonDiameter} />
        </View>
        <WatchChip
          label={joinLabel('Edit set', setText, marker?.text)}
          text={setText}
          icon={marker?.icon ?? 'edit'}
          iconColor={marker && 'warning'}
          maxWidth={width * 0.7}
          onPress={() => openSetEditor(set)}
        />
      </View>
      <EdgeButton {...actions.skip} hasMoreBelow />
    </View>
  );

  return (
    <WatchScreen firstPage={firstPage} hasEdgeRing onBack={goBack}>
      {isAlertDenied && (
        <Notice icon="alertsOff" message={ALERT_DENIED_MESSAGE} action={actions.openAlertSettings} />
      )}
      <ListRow
        icon="workout"
        title="Next weight"
        subtitle={nextWeight.description}
        onPress={() => openNextWeight(set.exerciseId)}
      />
      <ActionRow {...actions.changeExercise} />
      <ActionRow {...actions.finish} />
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center' },
  // The chip's target is taller than its pill, so the timer can sit closer to the screen's widest line.
  timerRow: { marginTop: 4, marginBottom: -4 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
