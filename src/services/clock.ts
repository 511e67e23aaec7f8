export interface Clock {
  /** Wall-clock time in milliseconds since the Unix epoch. The user or the network can change it. */
  getNowMs(): number;
  /** Local time minus UTC at this moment: 60 for UTC+1. */
  getUtcOffsetMinutes(): number;
  /** Returns a function that cancels the timeout. Timeouts fire late when the app has been paused. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}
