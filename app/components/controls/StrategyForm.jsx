import { generatorSchema, MIN_SOC_GAP } from '@solar-monitor/domain/schemas/generator.js';

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { Field } from '../Field';
import { FieldPair } from '../FieldPair';
import { Toggle } from '../Toggle';
import { ObstacleNote } from './ObstacleNote';

const NUMBERS = ['startSocPct', 'stopSocPct', 'ratedKw', 'maxOutputPct'];

const asTyped = (strategy) => ({
  enabled: strategy.enabled,
  ...Object.fromEntries(NUMBERS.map((name) => [name, String(strategy[name] ?? '')])),
});

export function StrategyForm({ plan, onSent }) {
  const { resource, save, obstacle, locked } = plan;
  const form = useSchemaForm({
    schema: generatorSchema,
    values: asTyped(resource.data),
    resetOptions: { keepDirtyValues: true },
    onSubmit: (strategy) => save.mutateAsync(strategy).then(onSent),
  });
  const input = (name) => ({ ...form.field(name), disabled: locked });

  return (
    <Columns>
      <Card title="When it runs">
        <Toggle label="Enabled" detail="Start and stop by battery charge" {...input('enabled')} />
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
      </Card>
      <>
        <Card title="Power">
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
        </Card>
        <Banner tone="critical" message={form.error} />
        <Banner icon="pencil-outline" message={form.formState.isDirty && 'Not saved yet'} />
        <Button label="Save" busy={form.saving} disabled={locked} onPress={form.submit} />
        <ObstacleNote obstacle={obstacle} />
      </>
    </Columns>
  );
}
