import { Platform } from 'react-native';

let openScreenCount = 0;

/** Runs a call that shows a share sheet, the camera, a picker or a permission prompt. */
export const runSystemScreen = async <Result>(call: () => Promise<Result>): Promise<Result> => {
  openScreenCount += 1;
  try {
    return await call();
  } finally {
    openScreenCount -= 1;
  }
};

/** Only Android runs these screens as other activities, which sends the app to the background. */
export const isPausedBySystemScreen = (): boolean =>
  Platform.OS === 'android' && openScreenCount > 0;
