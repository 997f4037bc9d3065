import { Linking, Platform } from 'react-native';

import { usePushPermission } from '../../hooks/usePushPermission';
import { Banner } from '../Banner';
import { Row, Section } from '../Section';
import { Toggle } from '../Toggle';

const isWeb = Platform.OS === 'web';

const WHEN_CLOSED = isWeb
  ? 'No notifications. This page has to stay open in a tab.'
  : 'Notifications come late or not at all. The phone decides when the app may check, at best every 15 minutes, and never in Expo Go.';

function PermissionHint({ state, request }) {
  const hints = {
    undetermined: {
      message: 'Notifications are off',
      detail: 'Until you allow them, alerts show only inside the app.',
      action: { label: 'Allow', onPress: request },
    },
    denied: {
      message: 'Notifications are blocked',
      detail: `Enable notifications in your ${isWeb ? 'browser’s site' : 'phone’s'} settings. Alerts still show inside the app.`,
      action: isWeb ? undefined : { label: 'Open settings', onPress: () => Linking.openSettings() },
    },
    unsupported: {
      message: 'This browser cannot notify you',
      detail: 'Most need an HTTPS address for that. Alerts still show inside the app.',
    },
  };
  return <Banner tone="warning" icon="bell-off-outline" {...hints[state]} />;
}

function emailText({ emailAlerts, notifyCritical, email }) {
  if (!emailAlerts) return 'Off. This server has no mail set up.';
  if (!notifyCritical) return 'Off while critical alerts are switched off.';
  return `A critical alert that no one acknowledges in 2 minutes goes to ${email}, even with the app closed.`;
}

export function NotificationSettings({ me, disabled, onChange }) {
  const permission = usePushPermission();
  const whenOpen =
    permission.state === 'granted'
      ? 'A notification at once.'
      : 'Alerts show inside the app at once.';
  const toggle = (name) => ({
    value: me[name],
    disabled,
    onChange: (on) => onChange({ [name]: on }),
  });
  return (
    <>
      <PermissionHint {...permission} />
      <Section title="Notifications">
        <Toggle icon="alert-octagon" label="Critical alerts" {...toggle('notifyCritical')} />
        <Toggle icon="alert" label="Warnings" {...toggle('notifyWarning')} />
      </Section>
      <Section title="What reaches you">
        <Row icon="bell-ring-outline" label="App open" detail={whenOpen} />
        <Row icon="bell-sleep-outline" label="App closed" detail={WHEN_CLOSED} />
        <Row icon="email-outline" label="E-mail" detail={emailText(me)} />
      </Section>
    </>
  );
}
