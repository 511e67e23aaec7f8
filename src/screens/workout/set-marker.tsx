import { Badge } from '../../components/badge';
import type { IconName } from '../../components/icon';
import type { WorkoutSet } from '../../domain/schemas';

export interface SetMarker {
  icon: IconName;
  text: string;
}

/** A warning about the count takes priority over a record. */
export function getSetMarker(set: WorkoutSet, isRecord: boolean): SetMarker | undefined {
  if (set.reps === 0) return { icon: 'warning', text: 'No reps' };
  if (set.hasSampleGap) return { icon: 'warning', text: 'Check reps' };
  return isRecord ? { icon: 'record', text: 'Record' } : undefined;
}

export function SetMarkerBadge({ icon, text }: SetMarker) {
  return (
    <Badge icon={icon} color="warning">
      {text}
    </Badge>
  );
}
