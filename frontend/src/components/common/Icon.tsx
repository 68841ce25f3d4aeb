import Feather from '@expo/vector-icons/Feather';

import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the surrounding control or text carries the meaning. */
const Icon = ({ name, color = 'link', size = 24 }: Props) => {
  const { colors } = useTheme();

  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
