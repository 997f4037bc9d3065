import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, space, tones } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function LoadingState({ label = 'Loading' }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
    </View>
  );
}

/** Says why there is nothing here and what to do next. `action` holds a Button's props. */
export function EmptyState({ icon, tone = 'accent', title, message, action, children }) {
  return (
    <View style={styles.state}>
      {icon ? (
        <View style={[styles.disc, { backgroundColor: tones[tone].wash }]}>
          <Icon name={icon} size={32} color={tones[tone].color} />
        </View>
      ) : null}
      <Text variant="heading" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.muted} style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
      {children}
    </View>
  );
}

function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="neutral"
      title="Could not load this"
      message={error.message}
      action={{ label: 'Retry', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

/**
 * Shows a spinner, an error with Retry, `empty` for an empty list, or `children(data)`.
 * Data that was cached stays on show when a refresh fails.
 */
export function Loaded({ resource, empty, children }) {
  const { data, error, isFetching, refetch } = resource;
  if (data === undefined) {
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return empty && data?.length === 0 ? empty : children(data);
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.pill },
  words: { maxWidth: '100%', width: 340, textAlign: 'center' },
  action: { minWidth: 180, marginTop: space.md },
});
