import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen's title. `subtitle` is text or an element, and `actions` sit at the far end. */
export function Header({ title, subtitle, onBack, actions, style }) {
  return (
    <View style={[styles.header, style]}>
      {onBack ? (
        <IconButton
          icon="chevron-left"
          size={28}
          label="Back"
          onPress={onBack}
          style={styles.back}
        />
      ) : null}
      <View style={styles.words}>
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  back: { marginLeft: -space.md },
  words: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: space.sm },
});
