import type { FlatListProps } from 'react-native';

import { PhoneListScreen } from '../../components/phone/phone-screen';
import { useTheme } from '../../components/theme';
import { WatchListScreen } from '../../components/watch/watch-screen';
import { MessageScreen } from '../common/message-screen';
import { goBack } from '../common/navigation';
import { PhoneHistoryRow, WatchHistoryRow } from './history-row';
import { type HistoryRowModel, useHistoryRows } from './use-history-rows';
import { WeeklySetsCard } from './weekly-sets-card';

export function HistoryScreen() {
  const { isWatch } = useTheme();
  const { rows, loadNextPage } = useHistoryRows();

  if (!rows?.length) {
    return (
      <MessageScreen
        screenTitle="History"
        isLoading={!rows}
        icon="calendar"
        message="No workouts yet — start one from Home"
        onBack={goBack}
      />
    );
  }

  const HistoryRow = isWatch ? WatchHistoryRow : PhoneHistoryRow;
  const list: FlatListProps<HistoryRowModel> = {
    data: rows,
    keyExtractor: (row) => row.workout.id,
    renderItem: ({ item }) => <HistoryRow {...item} />,
    onEndReached: loadNextPage,
    windowSize: 9,
  };
  return isWatch ? (
    <WatchListScreen title="History" onBack={goBack} list={list} />
  ) : (
    <PhoneListScreen title="History" onBack={goBack} list={list}>
      <WeeklySetsCard />
    </PhoneListScreen>
  );
}
