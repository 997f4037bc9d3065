import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { endSession, signOut } from '../../services/session';
import { Row, Section } from '../Section';
import { ConfirmAction } from '../ConfirmAction';

async function deleteAccount() {
  await api.delete('/me');
  await endSession('Your account has been deleted.');
}

export function AccountActions() {
  const signOutEverywhere = useAction(() => signOut({ everywhere: true }));
  const remove = useAction(deleteAccount);
  return (
    <Section>
      <Row icon="logout" label="Sign out" chevron={false} onPress={signOut} />
      <ConfirmAction
        action={signOutEverywhere}
        title="Sign out everywhere?"
        message="Every phone, browser and script that uses this account has to sign in again, and gets no notifications until then."
        confirmLabel="Sign out"
      >
        {(trigger) => (
          <Row icon="cellphone-off" label="Sign out everywhere" chevron={false} {...trigger} />
        )}
      </ConfirmAction>
      <ConfirmAction
        action={remove}
        title="Delete your account?"
        message="This also deletes every site that only you own, with its history and documents, for all of its members. It cannot be undone."
        confirmLabel="Delete"
      >
        {(trigger) => <Row danger icon="delete-outline" label="Delete account" {...trigger} />}
      </ConfirmAction>
    </Section>
  );
}
