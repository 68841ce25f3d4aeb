import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 330;

/** True when two-column rows must stack: a narrow screen, large text or both. */
export const useIsCompact = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
};
