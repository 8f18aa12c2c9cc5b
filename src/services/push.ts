export interface PushRegistration {
  platform: 'ios' | 'android';
  /** The APNs device token or the FCM registration token. */
  token: string;
}

export interface PushEvent {
  mealId: string;
  /** True when the user tapped the notification; false when it arrived in the foreground. */
  opened: boolean;
}

/** Remote notifications about finished photo estimates. */
export interface Push {
  /** Requests the notification permission if needed. Resolves to null when it is denied. */
  register(): Promise<PushRegistration | null>;
  /** Like `register`, but never prompts: resolves to null unless the permission is granted. */
  getRegistration(): Promise<PushRegistration | null>;
  /**
   * Calls `listener` for each notification, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  onReceive(listener: (event: PushEvent) => void): () => void;
}
