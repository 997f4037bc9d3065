import { generatorSchema, MIN_SOC_GAP } from '@solar-monitor/domain/schemas/generator.js';

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../Field';
import { Section } from '../Section';
import { Toggle } from '../Toggle';
import { FieldPair } from './FieldPair';

const NUMBERS = ['startSocPct', 'stopSocPct', 'ratedKw', 'maxOutputPct'];

const asTyped = (strategy) => ({
  enabled: strategy.enabled,
  ...Object.fromEntries(NUMBERS.map((name) => [name, String(strategy[name] ?? '')])),
});

export function StrategyForm({ plan, onSent }) {
  const { resource, save, locked } = plan;
  const form = useSchemaForm({
    schema: generatorSchema,
    values: asTyped(resource.data),
    resetOptions: { keepDirtyValues: true },
    onSubmit: (strategy) => save.mutateAsync(strategy).then(onSent),
  });
  const input = (name) => ({ ...form.field(name), disabled: locked });

  return (
    <>
      <Section>
        <Toggle label="Enabled" detail="Start and stop by battery charge" {...input('enabled')} />
      </Section>
      <FieldPair>
        <Field
          kind="integer"
          label="Start SOC"
          unit="%"
          hint="5 to 90%"
          {...input('startSocPct')}
        />
        <Field
          kind="integer"
          label="Stop SOC"
          unit="%"
          hint={`${MIN_SOC_GAP} or more above start`}
          {...input('stopSocPct')}
        />
      </FieldPair>
      <FieldPair>
        <Field
          kind="decimal"
          label="Rated power"
          unit="kW"
          hint="As on its nameplate"
          {...input('ratedKw')}
        />
        <Field
          kind="integer"
          label="Max output"
          unit="%"
          hint="10 to 100% of rated"
          {...input('maxOutputPct')}
        />
      </FieldPair>
      <Banner tone="critical" message={form.error} />
      <Banner icon="pencil-outline" message={form.formState.isDirty && 'Not saved yet'} />
      <Button label="Save" busy={form.saving} disabled={locked} onPress={form.submit} />
    </>
  );
}
