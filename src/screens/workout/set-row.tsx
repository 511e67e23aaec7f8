import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { Text, useFontSize } from '../../components/text';
import { colors, useTheme } from '../../components/theme';
import type { WorkoutSet } from '../../domain/schemas';
import { formatSet, joinLabel } from '../common/format';
import { useDisplayUnit } from '../common/runtime';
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
  const discSize = Math.round(useFontSize('tag') * (isWatch ? 1.6 : 1.9));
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
        <View
          style={[
            layout.center,
            styles.setNumber,
            {
              minWidth: discSize,
              height: discSize,
              backgroundColor: isWatch ? colors.selected : colors.control,
            },
          ]}
        >
          <Text variant="tag" color="secondary">
            {setNumber}
          </Text>
        </View>
      }
      trailing={marker ? <SetMarkerBadge {...marker} /> : set.edited && editedMarker}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ setNumber: { paddingHorizontal: 3, borderRadius: 24 } });
