export interface NotificationService {
  cancelAll(): Promise<void>;
}
