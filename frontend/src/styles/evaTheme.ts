import * as eva from '@eva-design/eva';

import type { Theme } from './theme';

const { Button, Divider, Spinner } = eva.mapping.components;

// Eva compiles each combination of component, variant and state at launch: 1,680 styles for the
// full Button. The mapping therefore lists only what the app uses.
const buttonMeta = {
  ...Button.meta,
  variantGroups: { status: { primary: { default: true } }, size: { medium: { default: true } } },
};

export const evaMapping = {
  ...eva.mapping,
  components: { Button: { ...Button, meta: buttonMeta }, Divider, Spinner },
};

export const createEvaTheme = ({ isDark, colors }: Theme): Record<string, string> => ({
  ...(isDark ? eva.dark : eva.light),
  'color-primary-500': colors.accent,
  'color-primary-hover': colors.accent,
  'color-primary-focus': colors.accentPressed,
  'color-primary-active': colors.accentPressed,
  'color-basic-transparent-hover': colors.surfaceTint,
  'color-basic-transparent-focus': colors.surfaceTint,
  'color-basic-transparent-active': colors.surfaceTint,
  'border-basic-color-3': colors.surfaceTint,
});
