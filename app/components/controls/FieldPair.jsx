import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Two short fields side by side, or stacked where they need the room. */
export const FieldPair = ({ children }) => (
  <View style={styles.pair}>
    {Children.map(children, (child) => (
      <View style={styles.half}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 130 },
});
