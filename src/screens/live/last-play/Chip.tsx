import { Icon } from '../../../ui/Icon';
import type { IconName } from '../../../ui/icons';
import { Tappable, type TappableProps } from '../../../ui/Tappable';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';

const DENSE_TEXT = { variant: 'tight', fontSize: 14, lineHeight: 14, numberOfLines: 3 } as const;

type ChipProps = Omit<TappableProps, 'children'> & {
  /** The label, unless given. Null leaves the icon alone. */
  text?: string | null;
  icon?: IconName;
  isLikely?: boolean;
  /** Three lines of smaller text instead of two. */
  isDense?: boolean;
};

/** A button that keeps to the fixed height of its row. */
export function Chip({
  label,
  text = label,
  icon,
  isLikely = false,
  isDense = false,
  ...props
}: ChipProps) {
  const { promptHeight, chip } = useSizes();
  const ink = isLikely ? 'onPrimary' : 'ink';
  return (
    <Tappable
      label={label}
      height={promptHeight}
      flexDirection="row"
      alignItems="center"
      gap="xs"
      paddingHorizontal={isDense ? 'xxs' : 's'}
      borderRadius="m"
      borderWidth={1}
      borderColor={isLikely ? 'primary' : 'outline'}
      backgroundColor={isLikely ? 'primary' : 'surface'}
      {...props}
    >
      {icon && <Icon name={icon} color={ink} size={16} />}
      {text !== null && (
        <FittedText
          variant={chip}
          color={ink}
          textAlign="center"
          numberOfLines={2}
          adjustsFontSizeToFit
          flexShrink={1}
          {...(isDense && DENSE_TEXT)}
        >
          {text}
        </FittedText>
      )}
    </Tappable>
  );
}
