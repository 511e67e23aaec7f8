import { ListRow } from '../list-row';
import type { SegmentedControlProps } from '../phone/segmented-control';

/** The watch's counterpart of `SegmentedControl`: each press selects the next choice. */
export function ChoiceRow<Value>({ label, segments, value, onChange }: SegmentedControlProps<Value>) {
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const nextSegment = segments[(selectedIndex + 1) % segments.length];
  return (
    <ListRow
      title={label}
      subtitle={segments[selectedIndex]?.label}
      subtitleColor="accent"
      onPress={nextSegment && (() => onChange(nextSegment.value))}
    />
  );
}
