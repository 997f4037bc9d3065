import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import { Text } from './Text';

/** Puts a label above an input, and its error or hint below. */
export function Labelled({ label, hideLabel, hint, error, style, children }) {
  return (
    <View style={[styles.group, style]}>
      {hideLabel ? null : (
        <Text variant="label" color={colors.muted}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" role="alert" color={colors.critical}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
