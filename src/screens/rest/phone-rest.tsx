import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/notice';
import { useBarTitleWidth } from '../../components/phone/phone-frame';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { RoundButton } from '../../components/round-button';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { getExercise } from '../../domain/exercises';
import { RepsCard } from '../edit-set/reps-card';
import { formatSet } from '../common/format';
import { goBack, openSetEditor } from '../common/navigation';
import { useController } from '../common/runtime';
import { useWeightField } from '../weight/use-weight-field';
import { WeightCard } from '../weight/weight-card';
import { useNextWeightControl } from '../weight/weight-control';
import { SetMarkerBadge } from '../workout/set-marker';
import { PhoneRestDial } from './phone-rest-dial';
import { ALERT_DENIED_MESSAGE, type RestModel } from './use-rest';

/** Under this height the timer's buttons move beside the dial, so that the whole screen still fits. */
const FULL_TIMER_MIN_HEIGHT = 620;

function FullTimer(model: RestModel) {
  const { shorten, extend, changeExercise } = model.actions;
  return (
    <View style={styles.timer}>
      <PhoneRestDial {...model} />
      <View style={[layout.row, layout.center]}>
        {(model.isOver ? [changeExercise] : [shorten, extend]).map((action) => (
          <Button key={action.label} {...action} tone="neutral" style={styles.timerButton} />
        ))}
      </View>
    </View>
  );
}

function CompactTimer(model: RestModel) {
  return (
    <View style={[layout.centeredRow, styles.compactTimer]}>
      <RoundButton {...model.actions.shorten} text="−15" isDisabled={model.isOver} />
      <PhoneRestDial {...model} />
      <RoundButton {...model.actions.extend} text="+15" isDisabled={model.isOver} />
    </View>
  );
}

export function PhoneRest(model: RestModel) {
  const { set, actions, isOver } = model;
  const isShort = useTheme().height < FULL_TIMER_MIN_HEIGHT;
  const titleWidth = useBarTitleWidth();
  const controller = useController();
  const weightField = useWeightField(useNextWeightControl(set.exerciseId));
  const nextSetAction = { ...actions.nextSet, isDisabled: weightField.errorMessage !== undefined };

  return (
    <PhoneScreen
      onBack={goBack}
      status={
        <View style={layout.center}>
          <Text variant="label" fitWidth={titleWidth}>
            {getExercise(set.exerciseId).name}
          </Text>
          <Text variant="caption" fitWidth={titleWidth}>
            {formatSet(set, weightField.unit)}
          </Text>
        </View>
      }
      barAction={isOver && !isShort ? undefined : { label: 'Finish', onPress: actions.finish.onPress }}
      mainAction={isOver ? nextSetAction : actions.skip}
    >
      {model.isAlertDenied && (
        <Notice icon="alertsOff" message={ALERT_DENIED_MESSAGE} action={actions.openAlertSettings} />
      )}
      {isShort ? <CompactTimer {...model} /> : <FullTimer {...model} />}
      <RepsCard
        title={`Set ${model.setNumber} done`}
        badge={model.marker && <SetMarkerBadge {...model.marker} />}
        isCompact
        set={set}
        onEdit={(edit) => controller.editWorkout(set.workoutId, edit)}
      />
      <WeightCard title="Next weight" isCompact field={weightField} />
      <View style={[layout.centeredRow, styles.links]}>
        {(!isOver || isShort) && <Button {...actions.changeExercise} tone="plain" style={styles.link} />}
        {isOver && <Button {...actions.finish} tone="plain" style={styles.link} />}
        <Button
          label="Edit set"
          icon="edit"
          tone="plain"
          style={styles.link}
          onPress={() => openSetEditor(set)}
        />
      </View>
    </PhoneScreen>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  compactTimer: { flexGrow: 1, gap: 8 },
  timerButton: { paddingHorizontal: 30 },
  links: { flexWrap: 'wrap', justifyContent: 'space-evenly', marginBottom: -12 },
  link: { paddingHorizontal: 6 },
});
