import { View } from 'react-native';

import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { Numeral } from '../../components/numeral';
import { Card } from '../../components/phone/card';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { SegmentedControl } from '../../components/phone/segmented-control';
import { StepperCard } from '../../components/phone/stepper-card';
import { Text } from '../../components/text';
import type { ExerciseId } from '../../domain/exercises';
import { COUNT_MODE_OPTIONS } from '../common/count-modes';
import { ExerciseHeader } from '../common/exercise-header';
import { formatSets } from '../common/format';
import { goBack } from '../common/navigation';
import { useWeightField } from '../weight/use-weight-field';
import { WeightCard } from '../weight/weight-card';
import { useSetSetup } from './use-set-setup';

const COUNT_MODE_HINTS = {
  auto: 'Strap the phone to your forearm to count automatically.',
  tap: 'Double-tap the big number after each rep.',
};

export function PhoneSetSetup({ exerciseId }: { exerciseId: ExerciseId }) {
  const { exercise, earlierSets, lastTimeSets, weight, restTime, countMode, ...model } =
    useSetSetup(exerciseId);
  const weightField = useWeightField(weight);
  const subtitleLines = [
    earlierSets.length > 0 && `So far: ${formatSets(earlierSets, weight.unit)}`,
    lastTimeSets && `Last time: ${formatSets(lastTimeSets, weight.unit)}`,
  ];
  const subtitle = subtitleLines.filter(Boolean).join('\n') || exercise.equipment;

  return (
    <PhoneScreen
      title={exercise.name}
      header={<ExerciseHeader exerciseId={exerciseId} subtitle={subtitle} />}
      status={model.restStatus}
      onBack={goBack}
      mainAction={{ ...model.mainAction, isDisabled: weightField.errorMessage !== undefined }}
    >
      <WeightCard title="Weight" field={weightField} />
      {model.firstWeightAction && <Button {...model.firstWeightAction} tone="neutral" />}
      <StepperCard
        title="Rest"
        stepper={restTime.stepper}
        renderValue={(bounds) => <Numeral {...bounds}>{restTime.text}</Numeral>}
      />
      <Card>
        <Text variant="caption">Counting</Text>
        {exercise.countMode === 'auto' ? (
          <SegmentedControl
            label="Counting"
            segments={Object.values(COUNT_MODE_OPTIONS)}
            value={countMode}
            onChange={model.onChangeCountMode}
          />
        ) : (
          <View style={layout.row}>
            <Badge icon="tap" color="rest">
              Tap
            </Badge>
            <Text style={layout.fill}>Your wrist stays still in this lift.</Text>
          </View>
        )}
        <Text variant="caption">{COUNT_MODE_HINTS[countMode]}</Text>
      </Card>
    </PhoneScreen>
  );
}
