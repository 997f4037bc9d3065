import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWideLayout } from '../hooks/useWideLayout';
import { space } from '../theme';

/** Each child (usually a fragment) is a column: side by side on a tablet, stacked on a phone. */
export function Columns({ children }) {
  const isWide = useWideLayout();
  return (
    <View style={isWide ? styles.beside : styles.stack}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.stack, isWide && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  column: { flex: 1 },
});
