import { useState } from 'react';

import { api } from '../api/client';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { Columns } from '../components/Columns';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Screen } from '../components/Screen';
import { Row, Section } from '../components/Section';
import { Select } from '../components/Select';
import { AccountActions } from '../components/settings/AccountActions';
import { DisplayNameDialog } from '../components/settings/DisplayNameDialog';
import { NotificationSettings } from '../components/settings/NotificationSettings';
import { Loaded } from '../components/States';
import { optionsOf } from '../helpers/options';
import { useAction } from '../hooks/useAction';
import { useMe } from '../hooks/useMe';

const UNITS = optionsOf({ kW: 'kW and kWh', W: 'W and Wh' });

function Profile({ me, disabled, onChange }) {
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Section title="Account">
        <Row
          icon="account-outline"
          label="Display name"
          detail={me.displayName}
          disabled={disabled}
          onPress={() => setRenaming(true)}
        />
        <Row icon="at" label="E-mail address" detail={me.email} />
      </Section>
      <Card>
        <Select
          label="Units"
          options={UNITS}
          value={me.units}
          disabled={disabled}
          onChange={(units) => onChange({ units })}
        />
      </Card>
      {renaming && (
        <DisplayNameDialog displayName={me.displayName} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}

export function UserCenterScreen({ navigation }) {
  const account = useMe();
  const change = useAction((changes) => api.patch('/me', changes), { refreshes: ['/me'] });
  const settings = {
    // A switch moves at once, and moves back if the server refuses.
    me: { ...account.data, ...(change.isPending && change.variables) },
    disabled: change.disabled,
    onChange: change.mutate,
  };

  return (
    <Screen
      wide
      title="User Center"
      banner={<ConnectionBanner />}
      footer={
        change.error && <Banner tone="critical" message="Not saved" detail={change.error.message} />
      }
    >
      <Columns>
        <Loaded resource={account}>{() => <NotificationSettings {...settings} />}</Loaded>
        <>
          {account.data && <Profile {...settings} />}
          <Section title="Help">
            <Row
              icon="message-text-outline"
              label="Feedback"
              onPress={() => navigation.navigate('Feedback')}
            />
          </Section>
          <AccountActions />
        </>
      </Columns>
    </Screen>
  );
}
