import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const SEVERITIES = {
  critical: { label: 'Critical', icon: 'alert-octagon', tone: 'critical' },
  warning: { label: 'Warning', icon: 'alert', tone: 'warning' },
};

const STATUSES = {
  online: { label: 'Online', icon: 'check-circle', tone: 'good' },
  offline: { label: 'Offline', icon: 'cloud-off-outline', tone: 'neutral' },
  alarm: { label: 'Alarm', icon: 'alert-octagon', tone: 'critical' },
  unknown: { label: 'Unknown', icon: 'help-circle-outline', tone: 'neutral' },
};

/** A word with an icon, never colour alone. `tone` is a key of `tones`. */
export function Chip({ label, icon, tone = 'neutral', style }) {
  const { color, wash } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: wash }, style]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export const SeverityChip = ({ severity, style }) => (
  <Chip {...SEVERITIES[severity]} style={style} />
);

/** `status` is online, offline, alarm or unknown. */
export const StatusChip = ({ status, style }) => <Chip {...STATUSES[status]} style={style} />;

export const ChipRow = ({ children, style }) => <View style={[styles.row, style]}>{children}</View>;

/** A count on sand. Nothing shows for 0. */
export function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color={colors.onAccent} maxFontSizeMultiplier={1.1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
