import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../theme';

/** Two short fields side by side, or stacked where each cannot have its `minWidth`. */
export function FieldPair({ minWidth = 130, children }) {
  const half = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minWidth * useWindowDimensions().fontScale,
  };
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
