import { Stat } from '../stat';
import { colors } from '../theme';
import { Touchable } from '../touchable';

interface ValueTileProps {
  label: string;
  value: string;
  caption: string;
  width: number;
  height: number;
  onPress: () => void;
}

/** Shows a value and opens the page that changes it. */
export function ValueTile({ label, value, caption, width, height, onPress }: ValueTileProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={{ width, height, paddingTop: 3, borderRadius: 24, backgroundColor: colors.row }}
    >
      <Stat value={value} label={caption} size={Math.min(36, height * 0.42)} maxWidth={width - 14} />
    </Touchable>
  );
}
