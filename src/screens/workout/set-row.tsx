import { StyleSheet } from 'react-native';

import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import type { WorkoutSet } from '../../domain/schemas';
import { formatSet, joinLabel } from '../shared/format';
import { useDisplayUnit } from '../shared/runtime';
import { type SetMarker, SetMarkerBadge } from './set-marker';

interface SetRowProps {
  set: WorkoutSet;
  /** Counts from 1 within the set's exercise. */
  setNumber: number;
  marker?: SetMarker;
  onPress?: () => void;
}

export function SetRow({ set, setNumber, marker, onPress }: SetRowProps) {
  const { isWatch } = useTheme();
  const title = formatSet(set, useDisplayUnit());
  const editedMarker = isWatch ? (
    <Icon name="edit" color="secondary" size={14} />
  ) : (
    <Text variant="caption">Edited</Text>
  );
  return (
    <ListRow
      title={title}
      label={joinLabel(`Set ${setNumber}`, title, marker?.text, set.edited && 'Edited')}
      leading={
        <Text color="secondary" isTabular style={!isWatch && styles.phoneSetNumber}>
          {setNumber}
        </Text>
      }
      trailing={marker ? <SetMarkerBadge {...marker} /> : set.edited && editedMarker}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ phoneSetNumber: { minWidth: 20 } });
