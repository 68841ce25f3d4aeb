/** `unsecured`: the phone has neither biometrics nor a passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unsecured';

export interface DeviceLockService {
  /** Shows the system's biometric or passcode prompt. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** True while a screen that the app opened, such as the camera, keeps it in the background. */
  isPausedBySystemScreen(): boolean;
  /** Blanks the app in Android's switcher and screenshots. Never throws. */
  setScreenCaptureBlocked(isBlocked: boolean): void;
}
