import { StyleSheet, View } from 'react-native';

import { useWideLayout } from '../hooks/useWideLayout';
import { space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

// A longer title would take two lines on a phone, so it is set smaller.
const LONG_TITLE = 20;

/** A screen's title. `actions` sit at the far end. */
export function Header({ title, subtitle, onBack, actions }) {
  const isLong = !useWideLayout() && title.length > LONG_TITLE;
  return (
    <View style={styles.header}>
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
          style={isLong && styles.longTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingTop: space.md },
  back: { marginLeft: -space.md },
  words: { flex: 1 },
  longTitle: { fontSize: 18, lineHeight: 24 },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: space.sm },
});
