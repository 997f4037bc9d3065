import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnits } from '../../hooks/useUnits';
import { useWideLayout } from '../../hooks/useWideLayout';
import { space } from '../../theme';
import { pageStyle, PullToRefresh } from '../Screen';
import { SiteCard } from './SiteCard';

const keyOf = ({ site }) => site.id;

/** The cards of `siteRows`, drawn only near the viewport and a few at a time. */
export function SiteList({ rows, onOpen, onRefresh, header, footer, empty }) {
  const columns = useWideLayout() ? 2 : 1;
  const units = useUnits();
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View style={[styles.cell, columns > 1 && styles.halfCell]}>
          <SiteCard {...item} units={units} onOpen={onOpen} />
        </View>
      )}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      columnWrapperStyle={columns > 1 ? styles.columns : undefined}
      contentContainerStyle={[pageStyle(true), { flexGrow: 1, paddingBottom: space.xl + bottom }]}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: space.md },
  halfCell: { width: '50%', paddingHorizontal: space.md / 2 },
  columns: { marginHorizontal: -space.md / 2 },
});
