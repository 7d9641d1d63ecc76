import type { ReactNode } from 'react';
import { PAD_NAMES, type Pad } from '../../../baseball/scoring/pads';
import { Box } from '../../../ui/Box';
import { useLayout } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Tappable } from '../../../ui/Tappable';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { PAD_HINTS } from './pad-hints';
import { lookOf, PAD_LOOKS } from './pad-looks';
import { PadFace } from './PadFace';

const PAD_HEIGHT = 72;

/** With more pads than this, the sheet is wide and has five in a row. */
const FEW_PADS = 12;

interface PadPickerProps<Offered extends Pad> {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  pads: readonly Offered[];
  /** Why a pad cannot be picked, or null. The pad shows the reason. */
  refusal: (pad: Offered) => string | null;
  onPick: (pad: Offered) => unknown;
  onClose: () => void;
}

/** A sheet of pads with their full names. It closes on the pick. */
export function PadPicker<Offered extends Pad>({
  pads,
  refusal,
  onPick,
  ...sheet
}: PadPickerProps<Offered>) {
  const { isNarrow } = useLayout();
  const isFew = pads.length <= FEW_PADS;
  const widthWithRoom = isFew ? '33.3%' : '20%';
  return (
    <Sheet size={isFew ? 'medium' : 'large'} {...sheet}>
      <Box flexDirection="row" flexWrap="wrap">
        {pads.map((pad) => {
          const reason = refusal(pad);
          return (
            <Tappable
              key={pad}
              label={PAD_NAMES[pad]}
              accessibilityHint={reason ?? PAD_HINTS[pad]}
              aria-disabled={reason !== null}
              onPress={() => {
                if (reason) return;
                sheet.onClose();
                onPick(pad);
              }}
              width={isNarrow ? '50%' : widthWithRoom}
              minHeight={PAD_HEIGHT}
              padding="xxs"
            >
              <PadFace
                look={reason ? PAD_LOOKS.idle : lookOf(pad)}
                text={PAD_NAMES[pad]}
                variant="strong"
                lineCount={2}
                caption={reason ?? PAD_HINTS[pad]}
              />
            </Tappable>
          );
        })}
        <DoubleTapGuard />
      </Box>
    </Sheet>
  );
}
