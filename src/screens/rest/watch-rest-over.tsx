import { View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { ActionRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { WatchItem } from '../../components/watch/watch-item';
import { WatchScreen } from '../../components/watch/watch-screen';
import { getExercise } from '../../domain/exercises';
import { goBack, openSetEditor } from '../common/navigation';
import { NextWeightTile } from '../weight/next-weight-tile';
import { SetRow } from '../workout/set-row';
import { RestTime } from './rest-status';
import type { RestModel } from './use-rest';

export function WatchRestOver({ set, setNumber, marker, actions, endsAtMs, isTimerStopped }: RestModel) {
  const { width, height } = useTheme();
  const rowHeight = Math.round(height * 0.28);
  const overtime = (
    <Text role="timer" variant="status" color="secondary" isTabular>
      <RestTime endsAtMs={endsAtMs} />
    </Text>
  );

  return (
    <WatchScreen
      title="Rest over"
      titleColor="accent"
      status={isTimerStopped ? undefined : overtime}
      onBack={goBack}
    >
      <WatchItem>
        <View style={layout.centeredRow}>
          <Button
            {...actions.nextSet}
            isLarge
            caption={getExercise(set.exerciseId).name}
            labelWidth={width * 0.4}
            style={[layout.fill, { height: rowHeight }]}
          />
          <NextWeightTile exerciseId={set.exerciseId} width={width * 0.32} height={rowHeight} />
        </View>
      </WatchItem>
      <ActionRow {...actions.changeExercise} />
      <ActionRow {...actions.finish} />
      <Section title="Last set">
        <SetRow set={set} setNumber={setNumber} marker={marker} onPress={() => openSetEditor(set)} />
      </Section>
    </WatchScreen>
  );
}
