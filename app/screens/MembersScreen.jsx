import { mayActAs } from '@solar-monitor/domain/roles.js';
import { useState } from 'react';

import { Button } from '../components/Button';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Screen } from '../components/Screen';
import { Row, Section } from '../components/Section';
import { MemberDialog } from '../components/settings/MemberDialog';
import { Loaded } from '../components/States';
import { ROLE_LABELS } from '../helpers/roleText';
import { useMe } from '../hooks/useMe';
import { useOffline } from '../hooks/useOffline';
import { useResource } from '../hooks/useResource';
import { useSite } from '../hooks/useSite';

const describe = ({ userId, role, viewOnly }, myId) =>
  [ROLE_LABELS[role], viewOnly && 'view only', userId === myId && 'you']
    .filter(Boolean)
    .join(' · ');

export function MembersScreen({ route }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const members = useResource(`/sites/${siteId}/members`);
  const myId = useMe().data?.id;
  const offline = useOffline();
  const [editing, setEditing] = useState(null);
  const isOwner = mayActAs('owner', site);

  return (
    <Screen
      title="Members"
      subtitle={site.name}
      banner={<ConnectionBanner />}
      onRefresh={members.refetch}
      footer={
        isOwner && (
          <Button
            label="Add member"
            icon="plus"
            disabled={offline}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <Loaded resource={members}>
        {(list) => (
          <Section note={isOwner ? undefined : 'Only owners can add, change and remove members.'}>
            {list.map((member) => (
              <Row
                key={member.userId}
                icon="account-outline"
                label={member.email}
                detail={describe(member, myId)}
                onPress={isOwner && !offline ? () => setEditing({ member }) : undefined}
              />
            ))}
          </Section>
        )}
      </Loaded>
      {editing && <MemberDialog siteId={siteId} {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
