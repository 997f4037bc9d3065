import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnits } from '../../hooks/useUnits';
import { useWideLayout } from '../../hooks/useWideLayout';
import { space } from '../../theme';
import { pageStyle, PullToRefresh } from '../Screen';
import { createRowLayouts } from './rowLayouts';
import { SiteCard } from './SiteCard';

const USUAL_CELL_HEIGHT = 164;

const keyOf = ({ site }) => site.id;
const heightIn = ({ nativeEvent }) => nativeEvent.layout.height;

/** The cards of `siteRows`, drawn only near the viewport and a few at a time. */
export function SiteList({ rows, onOpen, onRefresh, header, footer, empty }) {
  const columns = useWideLayout() ? 2 : 1;
  const units = useUnits();
  const { bottom } = useSafeAreaInsets();
  const layouts = useMemo(
    () => createRowLayouts({ columns, keyOf, firstGuess: USUAL_CELL_HEIGHT }),
    [columns],
  );
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <View
          onLayout={(event) => layouts.noteItem(item, heightIn(event))}
          style={[styles.cell, columns > 1 && styles.halfCell]}
        >
          <SiteCard {...item} units={units} onOpen={onOpen} />
        </View>
      )}
      getItemLayout={layouts.getItemLayout}
      initialNumToRender={5}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      columnWrapperStyle={columns > 1 ? styles.columns : undefined}
      contentContainerStyle={[pageStyle(true), { flexGrow: 1, paddingBottom: space.xl + bottom }]}
      ListHeaderComponent={
        <View onLayout={(event) => layouts.noteHeader(heightIn(event))}>{header}</View>
      }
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
