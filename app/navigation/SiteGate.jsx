import { Screen } from '../components/Screen';
import { EmptyState, Loaded } from '../components/States';
import { useSite, useSites } from '../hooks/useSite';

function MissingSite({ navigation }) {
  const sites = useSites();
  // A cached list may be older than the site, so it settles nothing while a newer one is on its way.
  const settled = sites.isFetching ? { isFetching: true } : sites;
  return (
    <Screen title="Site">
      <Loaded resource={settled}>
        {() => (
          <EmptyState
            icon="map-marker-off-outline"
            tone="neutral"
            title="This site is not available"
            message="It was deleted, or you are no longer one of its members."
            action={{ label: 'Show my sites', onPress: () => navigation.popTo('Sites') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function SiteGate({ siteId, navigation, children }) {
  return useSite(siteId) ? children : <MissingSite navigation={navigation} />;
}

/** A screen layout that shows a site's screen only while that site is known. */
export function siteGate({ route, navigation, children }) {
  const siteId = route.params?.siteId;
  if (!siteId) return children;
  return (
    <SiteGate siteId={siteId} navigation={navigation}>
      {children}
    </SiteGate>
  );
}
