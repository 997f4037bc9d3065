import { useState } from 'react';

import { useEmergencyStop } from '../../hooks/useEmergencyStop';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { CommandStatus } from './CommandStatus';
import { ObstacleNote } from './ObstacleNote';

const CONFIRMATION = 'STOP';

/** How a device's stop stands and, for operators, the button that asks for one. */
export function EmergencyStop({ device, timezone }) {
  const { mayOperate, obstacle, push, stop } = useEmergencyStop(device);
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState('');

  function ask() {
    stop.reset();
    setTyped('');
    setAsking(true);
  }
  const close = () => setAsking(false);
  const opener = { onPress: ask, disabled: Boolean(obstacle) };

  return (
    <>
      <CommandStatus
        push={push}
        timezone={timezone}
        note="The device may still be running."
        retry={mayOperate && opener}
      />
      {mayOperate ? (
        <>
          <Button label="Emergency stop" icon="stop-circle-outline" variant="danger" {...opener} />
          <ObstacleNote obstacle={obstacle} />
          <Dialog
            danger
            visible={asking}
            title={`Stop ${device.name}?`}
            message="This can cut power to whatever it supplies. The app cannot start it again, and the stop is logged with your name."
            confirmLabel="Stop device"
            confirmDisabled={typed.trim() !== CONFIRMATION || Boolean(obstacle)}
            busy={stop.isPending}
            error={obstacle ?? stop.error?.message}
            onConfirm={() => stop.mutate(undefined, { onSuccess: close })}
            onCancel={close}
          >
            <Field
              autoFocus
              kind="code"
              label={`Type ${CONFIRMATION} to confirm`}
              value={typed}
              onChange={setTyped}
            />
          </Dialog>
        </>
      ) : null}
    </>
  );
}
