import { siteSchema } from '@solar-monitor/domain/schemas/site.js';
import moment from 'moment-timezone';
import { useMemo } from 'react';

import { api } from '../../api/client';
import { optionsOf } from '../../helpers/options';
import { SITE_TYPE_LABELS } from '../../helpers/siteList';
import { zoneLabel } from '../../helpers/zoneText';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Field';
import { Row, Section } from '../Section';
import { Select } from '../Select';

const TYPES = optionsOf(SITE_TYPE_LABELS);

// Leaves out old aliases such as "US/Eastern", and "Etc/GMT+5", whose sign is the wrong way round.
const PLACE = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const zoneOptions = (current) =>
  moment.tz
    .names()
    .filter((name) => name === current || name === 'UTC' || PLACE.test(name))
    .map((name) => ({ value: name, label: zoneLabel(name) }));

const formValues = ({ name, gatewaySerial, type, timezone, tariffPerKwh, currency }) => ({
  name,
  gatewaySerial,
  type,
  timezone,
  tariffPerKwh: String(tariffPerKwh ?? ''),
  currency: currency ?? '',
});

/** With `guard`, it asks before unsaved edits are left behind. */
export function SiteDetailsForm({ site, guard }) {
  const zones = useMemo(() => zoneOptions(site.timezone), [site.timezone]);
  const save = useAction((details) => api.patch(`/sites/${site.id}`, details), {
    refreshes: ['/sites'],
  });
  const form = useSchemaForm({
    schema: siteSchema,
    guard,
    defaultValues: formValues(site),
    async onSubmit(details) {
      const { data } = await save.mutateAsync(details);
      form.reset(formValues(data));
    },
  });
  const { control, formState } = form;

  return (
    <Card title="Details">
      <Field control={control} name="name" label="Site name" />
      <Select control={control} name="type" label="Type" options={TYPES} />
      <Select
        control={control}
        name="timezone"
        label="Time zone"
        options={zones}
        hint="Reports and schedules follow this zone’s clock."
      />
      <Field
        control={control}
        name="tariffPerKwh"
        label="Tariff"
        kind="decimal"
        unit="per kWh"
        hint="What you pay for power from the grid. Reports need it to show savings."
      />
      <Field
        control={control}
        name="currency"
        label="Currency"
        kind="code"
        hint="Such as EUR or USD."
      />
      <Field control={control} name="gatewaySerial" label="Gateway serial" kind="code" />
      <Banner tone="critical" message={form.error} />
      {save.isSuccess && !formState.isDirty && <Banner tone="good" message="Saved" />}
      <Button
        label="Save"
        busy={form.saving}
        disabled={save.disabled || !formState.isDirty}
        onPress={form.submit}
      />
    </Card>
  );
}

export function SiteDetails({ site }) {
  const { name, type, timezone, tariffPerKwh, currency, gatewaySerial } = site;
  const tariff = [tariffPerKwh, currency, 'per kWh'].filter((part) => part != null).join(' ');
  return (
    <Section title="Details" note="Only owners can change these.">
      <Row label="Site name" value={name} />
      <Row label="Type" value={SITE_TYPE_LABELS[type]} />
      <Row label="Time zone" value={zoneLabel(timezone)} />
      <Row label="Tariff" value={tariffPerKwh == null ? 'Not set' : tariff} />
      <Row label="Gateway serial" value={gatewaySerial} />
    </Section>
  );
}
