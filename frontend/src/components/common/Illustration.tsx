import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

const drawCoin = (colors: Colors, x: number, y: number, scale = 1): ReactNode => (
  <G transform={`translate(${x} ${y}) scale(${scale})`}>
    <Circle r={20} fill={colors.accent} />
    <Path
      d="M7 -7a9.5 9.5 0 1 0 0 14M-11 -2.5h12M-11 2.5h10"
      stroke={colors.onAccent}
      strokeWidth={2.5}
      strokeLinecap="round"
      fill="none"
    />
  </G>
);

const drawLines = (color: string, path: string): ReactNode => (
  <Path
    d={path}
    stroke={color}
    strokeWidth={5}
    strokeLinecap="round"
    strokeLinejoin="round"
    fill="none"
  />
);

const DRAWINGS = {
  purse: (colors: Colors) => (
    <>
      {drawCoin(colors, 82, 30)}
      {drawCoin(colors, 120, 22, 0.6)}
      <Path
        d="M58 50h64c10 12 15 24 15 36 0 16-12 26-28 26H71c-16 0-28-10-28-26 0-12 5-24 15-36z"
        fill={colors.progress}
      />
      <Rect x={52} y={43} width={76} height={12} rx={6} fill={colors.hero} />
      {drawLines(colors.surface, 'M73 82q17 16 34 0')}
    </>
  ),
  search: (colors: Colors) => (
    <>
      <Rect x={46} y={14} width={70} height={92} rx={12} fill={colors.progress} />
      {drawLines(colors.surface, 'M60 36h40M60 52h26M60 68h16')}
      {drawLines(colors.textPrimary, 'M126 92l16 16')}
      <Circle
        cx={112}
        cy={77}
        r={20}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={7}
      />
    </>
  ),
  calendar: (colors: Colors) => (
    <>
      <Rect x={42} y={22} width={88} height={82} rx={14} fill={colors.progress} />
      {drawLines(colors.textPrimary, 'M64 14v16M108 14v16')}
      {drawLines(colors.surface, 'M58 52h8M82 52h8M106 52h8M58 70h8M82 70h8M58 88h8')}
      <Circle cx={126} cy={90} r={21} fill={colors.accent} />
      {drawLines(colors.onAccent, 'M117 90l7 7 12-13')}
    </>
  ),
  chat: (colors: Colors) => (
    <>
      <Path
        d="M50 16h56a16 16 0 0 1 16 16v26a16 16 0 0 1-16 16H66L48 90V74a16 16 0 0 1-14-16V32a16 16 0 0 1 16-16z"
        fill={colors.progress}
      />
      {drawLines(colors.surface, 'M52 37h50M52 53h30')}
      <Path
        d="M106 58h30a13 13 0 0 1 13 13v14a13 13 0 0 1-11 13v12l-14-12h-18a13 13 0 0 1-13-13V71a13 13 0 0 1 13-13z"
        fill={colors.accent}
      />
      {drawLines(colors.onAccent, 'M109 78h0.1M121 78h0.1M133 78h0.1')}
    </>
  ),
  letter: (colors: Colors) => (
    <>
      <Rect x={38} y={34} width={96} height={70} rx={12} fill={colors.progress} />
      {drawLines(colors.surface, 'M50 48l36 26 36-26')}
      {drawCoin(colors, 130, 34)}
    </>
  ),
  lock: (colors: Colors) => (
    <>
      <Path d="M70 56V38a20 20 0 0 1 40 0v18" stroke={colors.accent} strokeWidth={10} fill="none" />
      <Rect x={52} y={50} width={76} height={58} rx={14} fill={colors.progress} />
      <Circle cx={90} cy={74} r={7} fill={colors.surface} />
      {drawLines(colors.surface, 'M90 76v13')}
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

interface Props {
  name: IllustrationName;
}

const Illustration = ({ name }: Props) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={180} height={120}>
        <Ellipse cx={90} cy={64} rx={84} ry={54} fill={colors.surfaceTint} />
        {DRAWINGS[name](colors)}
      </Svg>
    </View>
  );
};

export default Illustration;
