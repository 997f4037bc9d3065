import { END_OF_DAY, MIN_POWER_KW, slotSchema } from '@solar-monitor/domain/schemas/schedule.js';

import { optionsOf } from '../../helpers/options';
import { daysText, MODE_NAMES, slotKey } from '../../helpers/slots';
import { localTimeLabel } from '../../helpers/zoneText';
import { useAction } from '../../hooks/useAction';
import { useInnerPage } from '../../hooks/useInnerPage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { Field } from '../Field';
import { Screen } from '../Screen';
import { Select } from '../Select';
import { ConfirmAction } from '../ConfirmAction';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { FieldPair } from '../FieldPair';
import { DaysField } from './DaysField';
import { ObstacleNote } from './ObstacleNote';

const MODES = optionsOf(MODE_NAMES);
const NEW_SLOT = { days: [], start: '', end: '', mode: 'charge', powerKw: '', targetSocPct: '' };

// A time picker has no 24:00, so an end of 00:00 stands for it.
const MIDNIGHT = '00:00';

const asTyped = ({ days, start, end, mode, powerKw, targetSocPct }) => ({
  days,
  start,
  end,
  mode,
  powerKw: String(powerKw),
  targetSocPct: String(targetSocPct),
});

/** Adds a slot, or edits or deletes the `original` one, by sending the whole plan. */
export function SlotEditor({ site, plan, original, onClose }) {
  const { resource, save, obstacle, pending, locked } = plan;
  const { slots, maxPowerKw } = resource.data;
  // These follow the applied plan, so a slot that someone else saves meanwhile is kept.
  const others = slots.filter((slot) => !original || slotKey(slot) !== slotKey(original));

  async function send(nextSlots) {
    await save.mutateAsync({ slots: nextSlots });
    onClose();
  }

  const remove = useAction(() => send(others));
  const form = useSchemaForm({
    schema: slotSchema(maxPowerKw, others),
    defaultValues: asTyped(original ?? NEW_SLOT),
    guard: false,
    onSubmit: (slot) => send([...others, slot]),
  });
  const goBack = useInnerPage(form.formState.isDirty, onClose);
  const end = form.field('end');
  const waiting =
    pending && !save.isPending ? 'Waiting for the gateway to confirm another save' : null;

  return (
    <Screen
      title={original ? 'Edit slot' : 'Add slot'}
      subtitle={`${site.name} · ${localTimeLabel(site.timezone)}`}
      banner={<ConnectionBanner siteId={site.id} />}
      onBack={goBack}
    >
      <DaysField label="Days" {...form.field('days')} />
      <FieldPair>
        <DateTimeField mode="time" label="Start" {...form.field('start')} />
        <DateTimeField
          mode="time"
          label="End"
          hint="Midnight ends the day"
          error={end.error}
          value={end.value === END_OF_DAY ? MIDNIGHT : end.value}
          onChange={(time) => end.onChange(time === MIDNIGHT ? END_OF_DAY : time)}
        />
      </FieldPair>
      <Select label="Mode" options={MODES} {...form.field('mode')} />
      <FieldPair>
        <Field
          kind="decimal"
          label="Power"
          unit="kW"
          hint={maxPowerKw ? `${MIN_POWER_KW} to ${maxPowerKw} kW` : `${MIN_POWER_KW} kW or more`}
          {...form.field('powerKw')}
        />
        <Field
          kind="integer"
          label="Target SOC"
          unit="%"
          hint="10 to 100%"
          {...form.field('targetSocPct')}
        />
      </FieldPair>
      <Banner tone="critical" message={form.error} />
      <Button label="Save" busy={form.saving} disabled={locked} onPress={form.submit} />
      <ObstacleNote obstacle={obstacle ?? waiting} />
      {original ? (
        <ConfirmAction
          action={{ ...remove, disabled: locked }}
          title="Delete this slot?"
          message={`The gateway will get the schedule without ${daysText(original.days)}, ${original.start}–${original.end}.`}
          confirmLabel="Delete"
        >
          {(opener) => <Button label="Delete slot" variant="danger" {...opener} />}
        </ConfirmAction>
      ) : null}
    </Screen>
  );
}
