import { Box } from '../../../ui/Box';
import type { TextProps } from '../../../ui/Text';
import { FittedText } from '../FittedText';
import type { PadLook } from './pad-looks';

interface PadFaceProps {
  look: PadLook;
  text: string;
  variant: TextProps['variant'];
  /** The text shrinks to fit this many lines. */
  lineCount: number;
  /** Small words under the text. */
  caption?: string | null;
}

export function PadFace({ look, text, variant, lineCount, caption }: PadFaceProps) {
  return (
    <Box
      flexGrow={1}
      justifyContent="center"
      borderRadius="m"
      borderWidth={1}
      borderColor={look.border}
      backgroundColor={look.ground}
    >
      <FittedText
        variant={variant}
        color={look.ink}
        textAlign="center"
        numberOfLines={lineCount}
        adjustsFontSizeToFit
      >
        {text}
      </FittedText>
      {!!caption && (
        <FittedText variant="caption" color={look.ink} textAlign="center" numberOfLines={3}>
          {caption}
        </FittedText>
      )}
    </Box>
  );
}
