import Svg, { Path } from 'react-native-svg';
import { BASES } from '../../../baseball/vocabulary';
import { Box } from '../../../ui/Box';
import { TAP_SIZE, useTheme } from '../../../ui/theme';
import { Lozenge } from '../Bag';
import { useSizes } from '../live-layout';
import { RunnerButton } from './RunnerButton';

const CORNERS = { 1: { right: 0 }, 2: { top: 0 }, 3: { left: 0 } } as const;
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

/** Of the diamond's width. */
const BAG_SHARE = 0.36;

function HomePlate({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 2 2">
      <Path d="M0 0H2V1L1 2L0 1Z" fill={colors.onBoard} />
    </Svg>
  );
}

export function Diamond() {
  const { diamond } = useSizes();
  const bag = Math.max(TAP_SIZE, Math.round(diamond * BAG_SHARE));
  const corner = { position: 'absolute', width: bag, height: bag, ...CENTRED } as const;
  return (
    <Box role="group" aria-label="Bases" width={diamond} height={diamond} {...CENTRED}>
      <Lozenge across={diamond - bag} />
      <Box aria-hidden bottom={0} {...corner}>
        <HomePlate size={bag * BAG_SHARE} />
      </Box>
      {BASES.map((base) => (
        <Box key={base} {...CORNERS[base]} {...corner}>
          <Lozenge across={bag / 2} />
          <RunnerButton base={base} size={bag} />
        </Box>
      ))}
    </Box>
  );
}
