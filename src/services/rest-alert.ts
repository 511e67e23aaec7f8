export interface RestAlertRequest {
  endsAtMs: number;
  haptics: boolean;
  sound: boolean;
}

/** Gives the one haptic and sound at the end of a rest, whether the screen is on or off. */
export interface RestAlert {
  /** Replaces any pending alert. Does not wait for the user: see `requestPermission`. */
  schedule(request: RestAlertRequest): Promise<void>;
  /** Removes the pending alert and any notification. Calls take effect in the order they were made. */
  cancel(): Promise<void>;
  /** Prompts only if the user has never been asked. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
