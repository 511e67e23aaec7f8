import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { ActionRow, ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { ValueTile } from '../../components/watch/value-tile';
import { WatchPage } from '../../components/watch/watch-page';
import { WatchScreen } from '../../components/watch/watch-screen';
import type { ExerciseId } from '../../domain/exercises';
import { COUNT_MODE_OPTIONS } from '../common/count-modes';
import { formatSet, joinDetails } from '../common/format';
import { getMatchingSet } from '../common/history-queries';
import { goBack } from '../common/navigation';
import { NextWeightTile } from '../weight/next-weight-tile';
import { useSetSetup } from './use-set-setup';

export function WatchSetSetup({ exerciseId }: { exerciseId: ExerciseId }) {
  const { exercise, lastTimeSets, weight, restTime, countMode, ...model } = useSetSetup(exerciseId);
  const { width, height } = useTheme();
  const tileSize = { width: width * 0.42, height: height * 0.35 };
  const mode = COUNT_MODE_OPTIONS[countMode];
  const setNumber = model.earlierSets.length + 1;
  const lastTimeSet = getMatchingSet(lastTimeSets, model.earlierSets.length);
  const caption = lastTimeSet ? `Last: ${formatSet(lastTimeSet, weight.unit)}` : `${mode.label} counting`;
  const isTapOnly = exercise.countMode === 'tap';

  const firstPage = (
    <WatchPage title={exercise.name} status={model.restStatus} mainAction={model.mainAction}>
      <Text variant="caption" fitWidth={width * 0.8} style={styles.lastTime}>
        {joinDetails(setNumber > 1 && `Set ${setNumber}`, caption)}
      </Text>
      <View style={[layout.centeredRow, styles.tiles]}>
        <NextWeightTile {...tileSize} exerciseId={exerciseId} />
        <ValueTile
          {...tileSize}
          label={`Rest, ${restTime.text}`}
          value={restTime.text}
          caption="rest"
          onPress={() => router.navigate({ pathname: '/rest-time', params: { exerciseId } })}
        />
      </View>
    </WatchPage>
  );

  return (
    <WatchScreen firstPage={firstPage} onBack={goBack}>
      {model.firstWeightAction && <ActionRow {...model.firstWeightAction} />}
      <ListRow
        title="Counting"
        subtitle={isTapOnly ? 'Tap only' : mode.label}
        trailing={<Icon name={mode.icon} color={mode.iconColor} />}
        onPress={isTapOnly ? undefined : () => model.onChangeCountMode(countMode === 'auto' ? 'tap' : 'auto')}
      />
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  lastTime: { marginTop: 1 },
  tiles: { flex: 1 },
});
