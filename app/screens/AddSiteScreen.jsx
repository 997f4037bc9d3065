import { useEffect, useState } from 'react';
import moment from 'moment-timezone';
import { siteSchema } from '@solar-monitor/domain/schemas/site.js';
import { api } from '../api/client';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Field } from '../components/Field';
import { Labelled } from '../components/Labelled';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { GatewayKey } from '../components/sites/GatewayKey';
import { Text } from '../components/Text';
import { optionsOf } from '../helpers/options';
import { SITE_TYPE_LABELS } from '../helpers/siteList';
import { useAction } from '../hooks/useAction';
import { useIsLive } from '../hooks/useFreshness';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useOffline } from '../hooks/useOffline';
import { useSchemaForm } from '../hooks/useSchemaForm';

const KEY_QUESTION = {
  title: 'Leave without the key?',
  message: 'It is shown only once. You can get a new one in the site’s settings.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

// moment's own guess takes a device on UTC to be in Abidjan.
function deviceTimezone() {
  const { timeZone = '' } = Intl.DateTimeFormat().resolvedOptions();
  return moment.tz.zone(timeZone) ? timeZone : moment.tz.guess();
}

const createSite = async (details) =>
  (await api.post('/sites', { ...details, timezone: deviceTimezone() })).data;

function SiteForm({ onCreated }) {
  const offline = useOffline();
  const create = useAction(createSite, { refreshes: ['/sites'] });
  const form = useSchemaForm({
    schema: siteSchema,
    defaultValues: { name: '', gatewaySerial: '', type: 'residential' },
    onSubmit: async (details) => onCreated(await create.mutateAsync(details)),
  });
  const { control } = form;
  return (
    <Screen title="Add site" banner={offline && <ConnectionBanner />}>
      <Card>
        <Field
          control={control}
          name="name"
          label="Site name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('gatewaySerial')}
        />
        <Field
          control={control}
          name="gatewaySerial"
          label="Gateway serial"
          kind="code"
          hint="From the label on the box that sends the site’s readings. Any name for it will do."
          onSubmitEditing={create.disabled ? undefined : form.submit}
        />
        <Labelled label="Type">
          <Segmented
            control={control}
            name="type"
            label="Type"
            options={optionsOf(SITE_TYPE_LABELS)}
          />
        </Labelled>
      </Card>
      <Text variant="caption">
        The site starts with alerts for low charge and for hot or frozen batteries, in this device’s
        time zone. You can change both later.
      </Text>
      <Banner tone="critical" message={form.error} />
      <Button label="Save" busy={form.saving} disabled={create.disabled} onPress={form.submit} />
    </Screen>
  );
}

function ConnectGateway({ site, navigation }) {
  const live = useIsLive(site.id);
  const [copied, setCopied] = useState(false);
  const [done, setDone] = useState(false);
  useLeaveGuard(!live && !copied && !done, { question: KEY_QUESTION });
  useEffect(() => {
    if (done) navigation.popTo('Sites');
  }, [done, navigation]);

  return (
    <Screen
      title="Connect the gateway"
      subtitle={site.name}
      footer={<Button label="Done" onPress={() => setDone(true)} />}
    >
      {live ? (
        <Banner tone="good" message="Connected. Readings are arriving." />
      ) : (
        <Banner
          tone="accent"
          icon="key-variant"
          message="Copy the key now"
          detail="It is shown only once. Start the gateway with it, and you will see it connect here."
        />
      )}
      <Card>
        <GatewayKey gatewayKey={site.gatewayKey} onCopied={() => setCopied(true)} />
      </Card>
    </Screen>
  );
}

export function AddSiteScreen({ navigation }) {
  const [site, setSite] = useState(null);
  return site ? (
    <ConnectGateway site={site} navigation={navigation} />
  ) : (
    <SiteForm onCreated={setSite} />
  );
}
