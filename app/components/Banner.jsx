import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  critical: 'alert-octagon',
  warning: 'alert',
  good: 'check-circle',
};

/**
 * A notice with an optional second line. Either `onPress` makes all of it a link, or
 * `action={{ label, onPress }}` adds a button. Nothing shows without a `message`.
 */
export function Banner({
  message,
  detail,
  tone = 'neutral',
  icon,
  action,
  onPress,
  style,
  ...props
}) {
  if (!message) return null;
  const { color, wash, edge } = tones[tone];
  const Frame = onPress ? Touchable : View;
  const behaviour = onPress ? { onPress } : { role: tone === 'critical' ? 'alert' : 'status' };
  return (
    <Frame
      {...behaviour}
      {...props}
      style={[styles.banner, { backgroundColor: wash, borderColor: edge }, style]}
    >
      <Icon name={icon ?? ICONS[tone]} color={color} />
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text variant="strong" style={styles.message}>
            {message}
          </Text>
          {action ? <Button compact variant="quiet" {...action} style={styles.action} /> : null}
        </View>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {onPress ? <Icon name="chevron-right" color={colors.text} /> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  words: { flex: 1, paddingVertical: 10 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  message: { flexGrow: 1, flexBasis: '55%' },
  // The button's target reaches into the padding, so that the detail keeps the full width below.
  action: {
    marginVertical: -10,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
  },
});
