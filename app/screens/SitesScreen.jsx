import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../components/Button';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Field } from '../components/Field';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { FleetSummary } from '../components/sites/FleetSummary';
import { NotificationOffer } from '../components/sites/NotificationOffer';
import { SiteList } from '../components/sites/SiteList';
import { EmptyState, Loaded } from '../components/States';
import { matchingRows, siteRows } from '../helpers/siteList';
import { useOffline } from '../hooks/useOffline';
import { useOpenAlerts } from '../hooks/useOpenAlerts';
import { useSites } from '../hooks/useSite';
import { reconnectNow } from '../services/connection';
import { refreshResources } from '../services/resources';
import { colors, space } from '../theme';

// From here on the list is long: it gets a search box, and Add site moves up beside it.
const MANY_SITES = 8;

// With large text this leaves no room for Add site, which then goes below.
const SEARCH_WIDTH = 140;

const LINKS = [
  { route: 'Documents', label: 'Documents', icon: 'folder-outline' },
  { route: 'Calculator', label: 'Calculator', icon: 'calculator-variant-outline' },
  {
    route: 'UserCenter',
    label: 'User Center',
    icon: 'account-circle-outline',
    color: colors.accent,
  },
];

function refresh() {
  reconnectNow();
  return refreshResources(['/sites', '/alerts']);
}

export function SitesScreen({ navigation }) {
  const sites = useSites();
  const openAlerts = useOpenAlerts();
  const offline = useOffline();
  const { fontScale } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const searched = useDeferredValue(search);
  const rows = useMemo(() => siteRows(sites.data ?? [], openAlerts), [sites.data, openAlerts]);
  const shown = useMemo(() => matchingRows(rows, searched), [rows, searched]);
  const openSite = useCallback((siteId) => navigation.navigate('Site', { siteId }), [navigation]);

  const isLong = rows.length >= MANY_SITES || search !== '';
  const addSite = {
    label: 'Add site',
    icon: 'plus',
    disabled: offline,
    onPress: () => navigation.navigate('AddSite'),
  };

  const searchBar = (
    <View style={[styles.searchBar, styles.spaced]}>
      <Field
        hideLabel
        label="Search sites"
        placeholder="Search sites"
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChange={setSearch}
        style={[styles.search, { flexBasis: SEARCH_WIDTH * fontScale }]}
      />
      <Button compact {...addSite} />
    </View>
  );

  const empty = search ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No site matches"
      message="Try part of a site’s name or its gateway serial."
      action={{ label: 'Clear search', variant: 'secondary', onPress: () => setSearch('') }}
    />
  ) : (
    <EmptyState
      icon="solar-power-variant"
      title="No sites yet"
      message="Add your first site to see its power live, and to be told when a battery runs flat or hot."
      action={addSite}
    />
  );

  return (
    <Screen
      wide
      title="Sites"
      scroll={false}
      onBack={null}
      banner={
        <>
          <FleetSummary rows={rows} />
          {offline && <ConnectionBanner />}
        </>
      }
      actions={
        <View style={styles.links}>
          {LINKS.map(({ route, ...link }) => (
            <IconButton key={route} {...link} onPress={() => navigation.navigate(route)} />
          ))}
        </View>
      }
    >
      <Loaded resource={sites}>
        {() => (
          <SiteList
            rows={shown}
            onOpen={openSite}
            onRefresh={refresh}
            empty={empty}
            header={
              <>
                {rows.length > 0 && <NotificationOffer style={styles.spaced} />}
                {isLong && searchBar}
              </>
            }
            footer={rows.length > 0 && !isLong ? <Button {...addSite} /> : null}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginRight: -10 },
  spaced: { marginBottom: space.md },
  searchBar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  search: { flexGrow: 1, flexShrink: 1 },
});
