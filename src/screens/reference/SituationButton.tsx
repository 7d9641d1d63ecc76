import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import type { SituationProps } from './situation';
import { SituationControls } from './SituationControls';

/** For a phone, where the controls would push every value off the screen. */
export function SituationButton(props: SituationProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        label="Change the situation"
        text="Change"
        kind="accent"
        flexGrow={1}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Situation"
          onClose={close}
          footer={<Button label="Done" kind="primary" onPress={close} />}
        >
          <SituationControls {...props} />
        </Sheet>
      )}
    </>
  );
}
