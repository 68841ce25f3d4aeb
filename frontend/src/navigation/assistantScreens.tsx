import { Stack } from './stack';

export type AssistantRoutes = Record<never, never>;

export const assistantScreens = <Stack.Group>{null}</Stack.Group>;
