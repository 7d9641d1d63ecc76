import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const base = (x: number, y: number) => `M${x} ${y - 11}l11 11l-11 11l-11 -11Z`;

/** Runners on the corners, and the one on first is going. */
export function Ballpark() {
  const { colors } = useTheme();
  const chalk = { fill: 'none', stroke: colors.onBoardMuted, strokeWidth: 2 };
  const yellow = {
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 4,
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg
      aria-hidden
      viewBox="0 0 400 340"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Path d="M200 306L28 134Q84 30 200 30T372 134Z" fill={colors.boardRaised} />
      <Path d="M200 306L102 208Q132 128 200 128T298 208Z" fill={colors.boardLine} opacity={0.45} />
      <Path d="M200 288L146 234L200 180L254 234Z" fill={colors.boardRaised} />
      <Path d="M28 134L200 306L372 134" {...chalk} />
      <Path d="M28 134Q84 30 200 30T372 134" {...yellow} />
      <Circle cx={200} cy={236} r={11} fill={colors.boardLine} />
      <Path d="M189 292h22v11l-11 11l-11 -11Z" fill={colors.onBoard} />
      <Path d={base(200, 162)} fill={colors.onBoard} />
      <Path d={base(128, 234) + base(272, 234)} fill={colors.accent} />
      <Path d="M259 219L223 183" {...yellow} strokeDasharray="1 9" />
      <Path d="M218 191V178H231" {...yellow} strokeLinejoin="round" />
    </Svg>
  );
}
