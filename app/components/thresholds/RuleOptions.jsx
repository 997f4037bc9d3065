import { DEVICE_KINDS } from '@solar-monitor/domain/readings.js';

import { capitalised, delayText, KIND_PLURALS } from '../../helpers/ruleWords';
import { Select } from '../Select';

const DELAYS = [0, 30, 60, 120, 300, 600, 900, 1800, 3600];

const kindOptions = (metric) => [
  { value: null, label: metric === 'socPct' ? 'Batteries, or else any device' : 'Every device' },
  ...DEVICE_KINDS.map((kind) => ({ value: kind, label: capitalised(KIND_PLURALS[kind]) })),
];

// A script may have set a delay that is not on offer.
const delayOptions = (current) =>
  [...new Set([...DELAYS, current])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: value === 0 ? 'At once' : `After ${delayText(value)}` }));

/** Which devices a rule watches, and how long it waits. */
export function RuleOptions({ form: { control, draft }, disabled }) {
  return (
    <>
      <Select
        control={control}
        name="deviceKind"
        label="Watch"
        options={kindOptions(draft.metric)}
        disabled={disabled}
      />
      <Select
        control={control}
        name="forSeconds"
        label="Alert"
        hint="A delay ignores a reading that crosses the threshold only briefly."
        options={delayOptions(draft.forSeconds)}
        disabled={disabled}
      />
    </>
  );
}
