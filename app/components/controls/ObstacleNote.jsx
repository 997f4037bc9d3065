import { StyleSheet } from 'react-native';

import { Text } from '../Text';

/** Goes under a command's button, and says why that is disabled. */
export function ObstacleNote({ obstacle }) {
  if (!obstacle) return null;
  return (
    <Text variant="caption" role="status" style={styles.note}>
      {obstacle}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
