import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { Notice } from '../../components/notice';
import { useBarTitleWidth } from '../../components/phone/phone-frame';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { Text } from '../../components/text';
import { getExercise } from '../../domain/exercises';
import { RepsCard } from '../edit-set/reps-card';
import { formatSet } from '../shared/format';
import { goBack, openSetEditor } from '../shared/navigation';
import { useController } from '../shared/runtime';
import { useWeightField } from '../weight/use-weight-field';
import { WeightCard } from '../weight/weight-card';
import { useNextWeightControl } from '../weight/weight-control';
import { SetMarkerBadge } from '../workout/set-marker';
import { PhoneRestDial } from './phone-rest-dial';
import { ALERT_DENIED_MESSAGE, type RestModel } from './use-rest';

export function PhoneRest(model: RestModel) {
  const { set, actions, isOver } = model;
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
      barAction={isOver ? undefined : { label: 'Finish', onPress: actions.finish.onPress }}
      mainAction={isOver ? nextSetAction : actions.skip}
    >
      {model.isAlertDenied && (
        <Notice icon="alertsOff" message={ALERT_DENIED_MESSAGE} action={actions.openAlertSettings} />
      )}
      <View style={styles.timer}>
        <PhoneRestDial {...model} />
        <View style={[layout.row, layout.center]}>
          {isOver ? (
            <Button {...actions.finish} tone="neutral" style={styles.timerButton} />
          ) : (
            <>
              <Button {...actions.shorten} tone="neutral" style={styles.timerButton} />
              <Button {...actions.extend} tone="neutral" style={styles.timerButton} />
            </>
          )}
        </View>
      </View>
      <RepsCard
        title={`Set ${model.setNumber} done`}
        badge={model.marker && <SetMarkerBadge {...model.marker} />}
        isCompact
        set={set}
        onEdit={(edit) => controller.editWorkout(set.workoutId, edit)}
      />
      <WeightCard title="Next set" isCompact field={weightField} />
      <View style={[layout.centeredRow, styles.links]}>
        <Button {...actions.changeExercise} tone="plain" />
        <Button label="Edit set" icon="edit" tone="plain" onPress={() => openSetEditor(set)} />
      </View>
    </PhoneScreen>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, justifyContent: 'center', gap: 16 },
  timerButton: { paddingHorizontal: 30 },
  links: { flexWrap: 'wrap', marginBottom: -12 },
});
