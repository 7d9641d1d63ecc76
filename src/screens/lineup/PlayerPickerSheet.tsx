import { Sheet } from '../../ui/Sheet';
import { PlayerPicker, type PlayerPickerProps } from './PlayerPicker';

interface PlayerPickerSheetProps extends PlayerPickerProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** A `PlayerPicker` in a sheet that closes when a player is chosen. */
export function PlayerPickerSheet({
  title,
  subtitle,
  onChoose,
  onClose,
  ...picker
}: PlayerPickerSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} size="large" scrolls={false} onClose={onClose}>
      <PlayerPicker
        {...picker}
        onChoose={(player, violation) => {
          onClose();
          onChoose(player, violation);
        }}
      />
    </Sheet>
  );
}
