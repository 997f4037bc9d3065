import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A panel that spaces its children. `aside` sits opposite the title; `onPress` makes it a button. */
export function Card({ title, aside, children, style, ...props }) {
  const Panel = props.onPress ? Touchable : View;
  return (
    <Panel {...props} style={[styles.card, style]}>
      {title ? (
        <View style={styles.top}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {aside}
        </View>
      ) : null}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.card },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
});
