import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/notice';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { colors, PHONE_MARGIN, useTheme } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { formatLoad, formatSet, joinDetails } from '../common/format';
import { useDisplayUnit } from '../common/runtime';
import { SetRow } from '../workout/set-row';
import { ModeAndTime } from './mode-and-time';
import { RepCountRow } from './rep-count';
import { RepTarget } from './rep-target';
import { type ActiveSetModel, NO_MOVEMENT_MESSAGE, SENSOR_OFF_MESSAGE } from './use-active-set';

const CORRECTION_BUTTON_DIAMETER = 60;
const REP_AREA_PADDING = 10;
const VISIBLE_EARLIER_SET_COUNT = 2;

function SensorNotice({ set, isSensorUnavailable, isMovementMissing, switchToTapsAction }: ActiveSetModel) {
  if (isSensorUnavailable)
    return <Notice icon="auto" message={SENSOR_OFF_MESSAGE} action={switchToTapsAction} />;
  if (isMovementMissing)
    return <Notice icon="auto" message={NO_MOVEMENT_MESSAGE} action={switchToTapsAction} />;
  return set.hasSampleGap && <Notice icon="warning" message="The sensor paused, so check the count" />;
}

export function PhoneActiveSet(model: ActiveSetModel) {
  const { set, exercise, earlierSets, lastTimeSet } = model;
  const { width, height, sizes } = useTheme();
  const unit = useDisplayUnit();
  const isTapMode = set.countMode === 'tap';

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" isCentered>
        {exercise.name}
      </Text>
      <Text color="secondary">{joinDetails(`Set ${earlierSets.length + 1}`, formatLoad(set, unit))}</Text>
      <View style={[layout.centeredRow, styles.modeRow]}>
        <View style={styles.modePill}>
          <ModeAndTime {...set} />
        </View>
        {!isTapMode && !model.isMovementMissing && <Button {...model.switchToTapsAction} tone="link" />}
      </View>
    </View>
  );

  return (
    <PhoneScreen header={header} mainAction={model.mainAction}>
      <SensorNotice {...model} />
      <View style={styles.repArea}>
        {isTapMode && <Touchable {...model.tapAction} style={[layout.overlay, styles.tapPad]} />}
        <RepCountRow
          size={Math.min(sizes.repCount, height / 4)}
          maxWidth={width - 2 * (PHONE_MARGIN + 2 * REP_AREA_PADDING + CORRECTION_BUTTON_DIAMETER)}
          buttonDiameter={CORRECTION_BUTTON_DIAMETER}
        />
        <View style={[layout.ignoreTouches, styles.repCaptions]}>
          <Text color={isTapMode ? 'rest' : 'secondary'} isCentered>
            {isTapMode ? 'Double-tap to count' : 'reps'}
          </Text>
          {lastTimeSet && (
            <RepTarget targetReps={lastTimeSet.reps} caption={`Last time: ${formatSet(lastTimeSet, unit)}`} />
          )}
        </View>
      </View>
      {earlierSets.length > 0 && (
        <Section>
          {earlierSets
            .map((earlierSet, index) => <SetRow key={earlierSet.id} set={earlierSet} setNumber={index + 1} />)
            .slice(-VISIBLE_EARLIER_SET_COUNT)}
        </Section>
      )}
    </PhoneScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2, marginTop: 12 },
  modeRow: { minHeight: 48, flexWrap: 'wrap', alignContent: 'center' },
  modePill: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 20, backgroundColor: colors.control },
  repArea: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    padding: REP_AREA_PADDING,
  },
  repCaptions: { gap: 20 },
  tapPad: { borderRadius: 32, backgroundColor: colors.card },
});
