import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { RoundButton } from '../../components/round-button';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { StepperPage } from '../../components/watch/stepper-page';
import { SwipeBack } from '../../components/watch/swipe-back';
import { WatchChip } from '../../components/watch/watch-chip';
import { WatchPage } from '../../components/watch/watch-page';
import { formatSet, pluralizeNoun } from '../common/format';
import { goBack } from '../common/navigation';
import { useController, useWorkoutState } from '../common/runtime';
import { createRepsStepper } from './reps-card';
import type { EditSetModel } from './use-edit-set';

function DeletedSetPage({ set, weight }: EditSetModel) {
  const controller = useController();
  const canUndo = useWorkoutState((state) => state.deletedSet?.id === set.id);
  return (
    <SwipeBack onBack={goBack}>
      <WatchPage title="Set deleted" mainAction={{ label: 'Done', onPress: goBack }}>
        <Text color="secondary">{formatSet(set, weight.unit)}</Text>
        <Button
          label="Undo"
          icon="undo"
          tone="neutral"
          isDisabled={!canUndo}
          onPress={controller.undoDeleteSet}
          style={styles.undo}
        />
      </WatchPage>
    </SwipeBack>
  );
}

export function WatchEditSet(model: EditSetModel) {
  const { set, weight } = model;
  const { width } = useTheme();
  if (model.isDeleted) return <DeletedSetPage {...model} />;
  return (
    <StepperPage
      title={`${set.hasSampleGap ? 'Check' : 'Edit'} set ${model.setNumber}`}
      value={String(set.reps)}
      unit={pluralizeNoun('rep', set.reps)}
      stepper={createRepsStepper(model)}
      onBack={goBack}
      onDone={model.onDone}
    >
      <View style={layout.centeredRow}>
        <WatchChip
          label={`Weight, ${weight.description}`}
          text={weight.description}
          icon="edit"
          maxWidth={width * 0.55}
          onPress={() =>
            router.navigate({ pathname: '/edit-weight', params: { workoutId: set.workoutId, setId: set.id } })
          }
        />
        <RoundButton label="Delete set" icon="delete" tone="caution" diameter={34} onPress={model.onDelete} />
      </View>
    </StepperPage>
  );
}

const styles = StyleSheet.create({ undo: { minWidth: 112, marginTop: 8 } });
