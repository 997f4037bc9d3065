import { useAction } from '../../hooks/useAction';
import { Banner } from '../Banner';
import { CommandStatus } from './CommandStatus';

/** How the newest save of a `usePlan` stands, with Retry, and why saving is off if it is. */
export function PlanStatus({ plan, timezone }) {
  const { resource, save, mayOperate, obstacle, locked } = plan;
  const { push } = resource.data;
  const retry = useAction(() => save.mutateAsync(push.payload));
  return (
    <>
      {mayOperate ? <Banner icon="lock-outline" message={obstacle} /> : null}
      <CommandStatus
        push={push}
        timezone={timezone}
        note="The last confirmed values are shown."
        retry={mayOperate && { onPress: retry.mutate, busy: retry.isPending, disabled: locked }}
      />
      {save.isError ? <Banner tone="critical" message={retry.error?.message} /> : null}
    </>
  );
}
