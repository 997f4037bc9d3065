import { useState } from 'react';

import { Dialog } from './Dialog';

/**
 * Asks before running an `action` from `useAction`, and shows its progress and failure.
 * `children({ onPress, disabled })` draws what the user taps; other props go to the Dialog.
 */
export function ConfirmAction({ action, children, ...dialog }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  function ask() {
    action.reset();
    setAsking(true);
  }
  return (
    <>
      {children({ onPress: ask, disabled: action.disabled })}
      <Dialog
        danger
        {...dialog}
        visible={asking}
        error={action.error?.message}
        busy={action.isPending}
        confirmDisabled={action.disabled}
        onConfirm={() => action.mutate(undefined, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
