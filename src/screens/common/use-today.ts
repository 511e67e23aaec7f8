import type { Dayjs } from 'dayjs';

import { useCurrentTime } from '../../components/hooks/use-current-time';
import { DAY_MS, MINUTE_MS } from '../../domain/durations';
import { getLocalTime } from '../../domain/local-time';
import { useServices } from '../../services/services-context';

/** The start of the local day. Re-renders at midnight. */
export function useToday(): Dayjs {
  const utcOffsetMinutes = useServices().clock.getUtcOffsetMinutes();
  return getLocalTime(useCurrentTime(-utcOffsetMinutes * MINUTE_MS, DAY_MS), utcOffsetMinutes);
}
