import { Stack } from './stack';

export type AccountRoutes = Record<never, never>;

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
