import { DateTime } from 'luxon';

import type { Services } from '../../src/services/services';
import { readSetting } from './settings';

/** Stands still at the ISO time of the `time` setting, if there is one. */
export const createBrowserClock = (): Services['clock'] => ({
  getCurrentTime() {
    const time = readSetting<string | null>('time', null);
    return time === null ? DateTime.now() : DateTime.fromISO(time);
  },
});
