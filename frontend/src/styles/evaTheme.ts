import * as eva from '@eva-design/eva';

import type { Theme } from './theme';

const { Button, Divider, Spinner, Text } = eva.mapping.components;

/** Eva compiles every component of its mapping at launch, so it lists only those in use. */
export const evaMapping = { ...eva.mapping, components: { Button, Divider, Spinner, Text } };

export const createEvaTheme = ({ isDark, colors }: Theme): Record<string, string> => ({
  ...(isDark ? eva.dark : eva.light),
  'color-primary-500': colors.accent,
  'color-primary-hover': colors.accent,
  'color-primary-focus': colors.accentPressed,
  'color-primary-active': colors.accentPressed,
  'color-basic-transparent-hover': colors.surfaceTint,
  'color-basic-transparent-focus': colors.surfaceTint,
  'color-basic-transparent-active': colors.surfaceTint,
  'text-basic-color': colors.textPrimary,
  'border-basic-color-3': colors.surfaceTint,
});
