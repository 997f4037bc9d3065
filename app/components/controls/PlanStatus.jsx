import { useAction } from '../../hooks/useAction';
import { Banner } from '../Banner';
import { CommandStatus } from './CommandStatus';

/** How the newest save of a `usePlan` stands, with Retry. */
export function PlanStatus({ plan, timezone }) {
  const { resource, save, mayOperate, locked } = plan;
  const { push } = resource.data;
  const retry = useAction(() => save.mutateAsync(push.payload));
  return (
    <>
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
