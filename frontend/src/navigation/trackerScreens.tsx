import { Stack } from './stack';

export type TrackerRoutes = Record<never, never>;

export const trackerScreens = <Stack.Group>{null}</Stack.Group>;
