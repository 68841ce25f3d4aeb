import { Stack } from './stack';

export type AgencyRoutes = Record<never, never>;

export const agencyScreens = <Stack.Group>{null}</Stack.Group>;
