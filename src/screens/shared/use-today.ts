import type { Dayjs } from 'dayjs';

import { useCurrentTime } from '../../components/hooks/use-current-time';
import { getLocalTime } from '../../domain/local-time';
import { useServices } from '../../services/services-context';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The start of the local day. Re-renders at midnight. */
export function useToday(): Dayjs {
  const utcOffsetMinutes = useServices().clock.getUtcOffsetMinutes();
  return getLocalTime(useCurrentTime(-utcOffsetMinutes * 60_000, DAY_MS), utcOffsetMinutes);
}
