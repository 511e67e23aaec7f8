import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { RoundButton } from '../../components/round-button';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { WatchHeader } from '../../components/watch/watch-header';
import { WatchItem } from '../../components/watch/watch-item';
import { WatchScreen } from '../../components/watch/watch-screen';
import { getLocalStartTime } from '../../domain/local-time';
import { useServices } from '../../services/services-context';
import { useRestStatus } from '../rest/rest-status';
import { formatCount, formatDate, joinDetails } from '../common/format';
import type { HomeModel } from './use-home';

function getHeadline({ workoutInProgress, lastWorkout, today }: HomeModel) {
  const workout = workoutInProgress ?? lastWorkout;
  if (workout === undefined) return { caption: ' ', color: 'secondary', text: ' ' } as const;
  if (workout === null)
    return { caption: 'First workout', color: 'secondary', text: 'Ready to lift' } as const;

  const setCount = formatCount(workout.sets.length, 'set');
  const text = joinDetails(formatDate(getLocalStartTime(workout), today), setCount);
  if (!workoutInProgress) return { caption: 'Last workout', color: 'secondary', text } as const;
  if (workoutInProgress.isForgotten)
    return { caption: 'Unfinished workout', color: 'warning', text } as const;
  return { caption: 'In progress', color: 'accent', text: `${setCount} done` } as const;
}

export function WatchHome(model: HomeModel) {
  const { systemNavigation } = useServices();
  const { width, height, isRound } = useTheme();
  const { workoutInProgress } = model;
  const restStatus = useRestStatus();
  const headline = getHeadline(model);
  const forgottenWorkout = workoutInProgress?.isForgotten ? workoutInProgress : undefined;
  // Keeps the next row's text from showing in the narrow bottom of a round screen.
  const buttonRowStyle = [layout.centeredRow, isRound && { marginBottom: height / 9 }];
  const pillProps = { labelWidth: width * 0.3, style: { width: width * 0.41 } };

  const header = (
    <View style={{ minHeight: height * 0.3 }}>
      <WatchHeader status={restStatus} />
      <View style={styles.headline}>
        <Text variant="caption" color={headline.color} fitWidth={width * 0.6}>
          {headline.caption}
        </Text>
        <Text variant="title" fitWidth={width * 0.8}>
          {headline.text}
        </Text>
      </View>
    </View>
  );

  return (
    // The key returns the list to its top when a workout starts or ends.
    <WatchScreen key={workoutInProgress?.id} firstPage={header} onBack={systemNavigation.exitApp}>
      <WatchItem>
        <Button
          {...model.mainAction}
          isLarge
          labelWidth={width * 0.62}
          style={{ minHeight: height * 0.29 }}
        />
      </WatchItem>
      <WatchItem>
        {forgottenWorkout ? (
          <View style={buttonRowStyle}>
            <Button {...pillProps} label="Save" tone="light" onPress={forgottenWorkout.onSave} />
            <RoundButton label="Discard" icon="delete" onPress={forgottenWorkout.onDiscard} />
          </View>
        ) : (
          <View style={buttonRowStyle}>
            <Button {...pillProps} label="History" tone="neutral" onPress={model.onOpenHistory} />
            <RoundButton label="Settings" icon="settings" onPress={model.onOpenSettings} />
          </View>
        )}
      </WatchItem>
      {workoutInProgress && (
        <ListRow
          icon="finish"
          title={forgottenWorkout ? 'Review' : 'Finish workout'}
          onPress={workoutInProgress.onFinish}
        />
      )}
      {forgottenWorkout && <ListRow icon="history" title="History" onPress={model.onOpenHistory} />}
      <ListRow icon="progress" title="Progress" onPress={model.onOpenProgress} />
      {forgottenWorkout && <ListRow icon="settings" title="Settings" onPress={model.onOpenSettings} />}
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
