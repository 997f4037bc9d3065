import { api } from '../api/client';
import { Columns } from '../components/Columns';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Screen } from '../components/Screen';
import { Row, Section } from '../components/Section';
import { ReplaceKey } from '../components/settings/ReplaceKey';
import { SiteAccess } from '../components/settings/SiteAccess';
import { SiteDetails, SiteDetailsForm } from '../components/settings/SiteDetails';
import { useAction } from '../hooks/useAction';
import { useMe } from '../hooks/useMe';
import { useSite } from '../hooks/useSite';
import { refreshResources } from '../services/resources';

const LINKS = [
  { screen: 'Thresholds', label: 'Thresholds', icon: 'tune-variant' },
  { screen: 'Documents', label: 'Documents', icon: 'folder-outline' },
  { screen: 'Members', label: 'Members', icon: 'account-multiple-outline' },
];

export function SiteSettingsScreen({ route, navigation }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const isOwner = site.role === 'owner';
  const ownMembership = `/sites/${siteId}/members/${useMe().data?.id}`;
  const end = useAction(() => api.delete(isOwner ? `/sites/${siteId}` : ownMembership), {
    onSuccess() {
      navigation.popTo('Sites');
      refreshResources(['/sites', '/alerts']);
    },
  });

  return (
    <Screen wide title="Site settings" subtitle={site.name} banner={<ConnectionBanner />}>
      <Columns>
        <>
          <Section>
            {LINKS.map(({ screen, ...row }) => (
              <Row key={screen} {...row} onPress={() => navigation.navigate(screen, { siteId })} />
            ))}
          </Section>
          {isOwner && <ReplaceKey siteId={siteId} />}
        </>
        <>
          {isOwner ? (
            <SiteDetailsForm site={site} guard={!end.isPending} />
          ) : (
            <SiteDetails site={site} />
          )}
          <SiteAccess site={site} ownMembership={ownMembership} end={end} />
        </>
      </Columns>
    </Screen>
  );
}
