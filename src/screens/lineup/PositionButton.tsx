import type { Position } from '../../baseball/vocabulary';
import { Button } from '../../ui/Button';

interface PositionButtonProps {
  /** Completes the label "Position of …". */
  subject: string;
  position: Position | null;
  onPress: () => void;
}

export function PositionButton({ subject, position, onPress }: PositionButtonProps) {
  return (
    <Button
      label={`Position of ${subject}: ${position ?? 'none'}`}
      text={position ?? 'Pos.'}
      paddingHorizontal="s"
      backgroundColor={position ? 'sunken' : 'surface'}
      borderStyle={position ? 'solid' : 'dashed'}
      onPress={onPress}
    />
  );
}
