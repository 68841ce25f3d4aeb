import { Stack } from './stack';

export type FollowUpRoutes = Record<never, never>;

export const followUpScreens = <Stack.Group>{null}</Stack.Group>;
