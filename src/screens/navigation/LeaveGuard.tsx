import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Confirm } from '../../ui/Confirm';

/** Back and the back gesture. A form that has saved leaves by other actions. */
const WAYS_BACK = ['GO_BACK', 'POP'];

/** Asks before the coach backs out of a screen that holds unsaved changes. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({ data: { action } }) => {
    if (WAYS_BACK.includes(action.type)) setLeaving(action);
    else navigation.dispatch(action);
  });

  return (
    leaving && (
      <ConfirmDiscard
        onConfirm={() => navigation.dispatch(leaving)}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}

export function ConfirmDiscard(props: { onConfirm: () => void; onCancel: () => void }) {
  return (
    <Confirm
      title="Discard your changes?"
      message="What you entered here has not been saved."
      action="Discard"
      cancel="Keep editing"
      {...props}
    />
  );
}
