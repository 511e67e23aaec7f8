export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function shiftTimestamp(timestamp: string, deltaMs: number): string {
  return formatTimestamp(Date.parse(timestamp) + deltaMs);
}
