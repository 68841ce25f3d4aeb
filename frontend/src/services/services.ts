import type { DateTime } from 'luxon';

import type { ApiServices } from './api/createApiServices';
import type { BillingService } from './billingService';
import type { CameraService } from './cameraService';
import type { DeviceLockService } from './deviceLockService';
import type { DocumentService } from './documentService';
import type { NotificationService } from './notificationService';
import type { SpeechService } from './speechService';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Every capability that reaches outside the JavaScript runtime. The entry point supplies them. */
export interface Services extends ApiServices {
  /** The time is in the device's zone. */
  clock: { getCurrentTime(): DateTime };
  ids: { generateId(): string };
  storage: KeyValueStorage;
  clipboard: { copyText(text: string): Promise<void> };
  links: { openUrl(url: string): Promise<void>; openSettings(): void };
  haptics: { playSelection(): void; playSuccess(): void };
  documents: DocumentService;
  notifications: NotificationService;
  billing: BillingService;
  camera: CameraService;
  speech: SpeechService;
  deviceLock: DeviceLockService;
}
