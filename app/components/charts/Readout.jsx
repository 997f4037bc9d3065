import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Text } from '../Text';
import { bucketText, bucketTime, overallText } from './chartWords';

/**
 * A chart's legend, with each series' overall range, or its value in the `touched` bucket.
 * It sits above the plot, where neither the finger nor the values hide anything.
 */
export function Readout({ series, buckets, touched, quantity, timezone }) {
  return (
    <View style={styles.row}>
      {series.map((one) => (
        <View key={one.key} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: one.color }]} />
          <Text variant="caption" style={styles.words}>
            {touched && series.length === 1 ? '' : `${one.label} `}
            <Text variant="label">
              {touched ? bucketText(one, touched, quantity) : overallText(one, buckets, quantity)}
            </Text>
          </Text>
        </View>
      ))}
      {touched ? (
        <Text variant="caption" color={colors.text} style={styles.time}>
          {bucketTime(touched, timezone)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 3, borderRadius: radius.pill },
  words: { flexShrink: 1 },
  time: { marginLeft: 'auto' },
});
