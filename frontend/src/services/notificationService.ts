export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Must be in the future: iOS rejects a past time, and Android never delivers it. */
  triggerTimeMs: number;
  /** The procedure that a tap opens. */
  procedureId: string;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the system no longer lets the app ask. */
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the notifications that were already delivered. */
  cancelAll(): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (procedureId: string) => void): () => void;
}
