import { Stack } from './stack';

export type BenefitRoutes = Record<never, never>;

export const benefitScreens = <Stack.Group>{null}</Stack.Group>;
