import { Box, type BoxProps } from './Box';
import { useLayout } from './layout';

type WrapItemProps = BoxProps & {
  /** The width that its content needs at the default text size, in points. */
  basis: number;
};

/** A child of a wrapping row that fills the spare width. Larger text makes it wrap sooner. */
export function WrapItem({ basis, ...box }: WrapItemProps) {
  const { fontScale } = useLayout();
  return <Box flexGrow={1} flexBasis={basis * fontScale} maxWidth="100%" {...box} />;
}
