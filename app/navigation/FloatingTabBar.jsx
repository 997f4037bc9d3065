import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Chip';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radius, space } from '../theme';

/** A rounded bar that takes its own room below the tab, so it never covers content. */
export function FloatingTabBar({ state, descriptors, navigation }) {
  return (
    <View style={styles.margin}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, unread } = descriptors[key].options;
          const selected = index === state.index;
          const color = selected ? colors.accent : colors.text;
          return (
            <View key={key} style={styles.slot}>
              <Touchable
                role="tab"
                aria-label={unread ? `${name}, ${unread} unread` : name}
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={icon} size={24} color={color} />
                <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {name}
                </Text>
              </Touchable>
              <View aria-hidden style={styles.badge}>
                <Badge count={unread} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  bar: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radius.xl,
    backgroundColor: colors.well,
    boxShadow: `0 2px 14px ${colors.backdrop}`,
  },
  slot: { flex: 1 },
  tab: { minHeight: 62, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: space.xs, left: '55%', pointerEvents: 'none' },
});
