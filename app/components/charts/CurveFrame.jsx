import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOffline } from '../../hooks/useOffline';
import { colors, radius, space } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';

function Reason({ curve, emptyText }) {
  const offline = useOffline();
  const say = (text) => (
    <Text variant="caption" style={styles.words}>
      {text}
    </Text>
  );
  if (curve.data) return say(emptyText);
  if (offline) return say('The chart needs a connection to the server.');
  if (!curve.error || curve.isFetching) {
    return <ActivityIndicator color={colors.accent} aria-label="Loading the chart" />;
  }
  return (
    <>
      {say(curve.error.message)}
      <Button compact variant="quiet" icon="refresh" label="Retry" onPress={curve.refetch} />
    </>
  );
}

/** Shows `children(data)` of a `useCurve` resource, or holds the chart's place and says why not. */
export function CurveFrame({ curve, height, emptyText, children }) {
  if (curve.data?.hasReadings) return children(curve.data);
  return (
    <View style={[styles.frame, { minHeight: height }]}>
      <Reason curve={curve} emptyText={emptyText} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  words: { textAlign: 'center' },
});
