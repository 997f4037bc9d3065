import { memo, useMemo } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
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

const Cell = memo(function Cell({ row, isHalf, layouts, ...card }) {
  return (
    <View
      onLayout={(event) => layouts.noteItem(row, heightIn(event))}
      style={[styles.cell, isHalf && styles.halfCell]}
    >
      <SiteCard {...row} {...card} />
    </View>
  );
});

/** The cards of `siteRows`, drawn only near the viewport and one at a time. */
export function SiteList({ rows, onOpen, onRefresh, header, footer, empty }) {
  const isWide = useWideLayout();
  const columns = isWide ? 2 : 1;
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
        <Cell row={item} isHalf={isWide} layouts={layouts} units={units} onOpen={onOpen} />
      )}
      getItemLayout={layouts.getItemLayout}
      initialNumToRender={4}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      columnWrapperStyle={isWide ? styles.columns : undefined}
      contentContainerStyle={[
        pageStyle(true),
        rows.length > 0 ? styles.cards : styles.noCards,
        { paddingBottom: space.xl + bottom },
      ]}
      ListHeaderComponent={
        <View onLayout={(event) => layouts.noteHeader(heightIn(event))}>{header}</View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  // As a flex box, a browser would lay every card out again whenever one is added.
  cards: Platform.select({ web: { display: 'block' }, default: {} }),
  noCards: { flexGrow: 1 },
  cell: { paddingBottom: space.md },
  halfCell: { width: '50%', paddingHorizontal: space.md / 2 },
  columns: { marginHorizontal: -space.md / 2 },
});
