import { mayActAs } from '@solar-monitor/domain/roles.js';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AlertItem } from '../components/alerts/AlertItem';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { pageStyle, PullToRefresh, Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { EmptyState, Loaded, LoadingState } from '../components/States';
import { Pinned } from '../components/Text';
import { useAlertList } from '../hooks/useAlertList';
import { useIsLive } from '../hooks/useFreshness';
import { useSite } from '../hooks/useSite';
import { useWideLayout } from '../hooks/useWideLayout';
import { space } from '../theme';

const FILTERS = [
  { value: 'active', label: 'Active' },
  { value: 'all', label: 'All' },
];

const idOf = ({ id }) => id;

/** An empty list is good news only while readings arrive to be judged. */
function NoAlerts({ siteId, filter }) {
  const live = useIsLive(siteId);
  const title = filter === 'active' ? 'No active alerts' : 'No alerts yet';
  return live ? (
    <EmptyState
      icon="shield-check-outline"
      tone="good"
      title={title}
      message="Each reading is checked against this site’s thresholds as it arrives."
    />
  ) : (
    <EmptyState
      icon="shield-off-outline"
      tone="neutral"
      title={title}
      message="No live readings are arriving, so this may not be the whole picture."
    />
  );
}

function NextPage({ list }) {
  if (!list.hasNextPage) return null;
  if (list.isFetching || !list.error) return <LoadingState label="Loading older alerts" />;
  return (
    <Banner
      message="Older alerts could not be loaded"
      detail={list.error.message}
      action={{ label: 'Retry', onPress: list.fetchNextPage }}
    />
  );
}

export function AlertsScreen({ route, navigation }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const [filter, setFilter] = useState('active');
  const list = useAlertList(siteId, filter);
  const wide = useWideLayout();
  const mayAcknowledge = mayActAs('operator', site);
  const openAlert = useCallback(
    ({ id }) => navigation.navigate('Alert', { siteId, alertId: id }),
    [navigation, siteId],
  );

  function loadOlder() {
    if (list.hasNextPage && !list.isFetchNextPageError)
      list.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Screen scroll={false}>
      <View style={[pageStyle(true), styles.toolbar]}>
        <Pinned>
          <Segmented
            label="Show alerts"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
            style={styles.filter}
          />
          <Button
            compact
            variant="secondary"
            icon="tune-variant"
            label="Thresholds"
            onPress={() => navigation.navigate('Thresholds', { siteId })}
          />
        </Pinned>
      </View>
      <FlatList
        key={`${filter} ${wide}`}
        numColumns={wide ? 2 : 1}
        columnWrapperStyle={wide ? styles.pair : undefined}
        testID="alert-list"
        data={list.data}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <View style={wide && styles.half}>
            <AlertItem
              alert={item}
              timezone={site.timezone}
              mayAcknowledge={mayAcknowledge}
              onOpen={openAlert}
            />
          </View>
        )}
        windowSize={9}
        onEndReached={loadOlder}
        onEndReachedThreshold={4}
        ListEmptyComponent={
          <Loaded resource={list}>{() => <NoAlerts siteId={siteId} filter={filter} />}</Loaded>
        }
        ListFooterComponent={<NextPage list={list} />}
        refreshControl={<PullToRefresh onRefresh={list.refetch} />}
        contentContainerStyle={[pageStyle(true), styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingBottom: space.md },
  filter: { flexGrow: 1, maxWidth: 320, marginRight: 'auto' },
  pair: { marginHorizontal: -space.md / 2 },
  half: { width: '50%', paddingHorizontal: space.md / 2 },
  list: { flexGrow: 1, paddingBottom: space.md },
});
