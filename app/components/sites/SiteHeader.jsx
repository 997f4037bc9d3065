import { StyleSheet, View } from 'react-native';
import { agoText } from '../../helpers/formatTime';
import { useFreshness } from '../../hooks/useFreshness';
import { useNow } from '../../hooks/useNow';
import { useOpenAlerts } from '../../hooks/useOpenAlerts';
import { useSite } from '../../hooks/useSite';
import { colors, radius, space } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Header } from '../Header';
import { pageStyle } from '../Screen';
import { Text } from '../Text';
import { SiteStatusChip } from './SiteStatusChip';

function Freshness({ siteId }) {
  const { live, updatedAt } = useFreshness(siteId);
  const age = agoText(useNow() - updatedAt);
  return (
    <View style={styles.freshness}>
      <View style={[styles.dot, live && styles.liveDot]} />
      <Text variant="caption" style={styles.age}>
        {updatedAt === null ? 'No readings yet' : `${live ? 'Live' : 'Not live'} · ${age}`}
      </Text>
    </View>
  );
}

/** What stays above a site's tabs: its name, how fresh its readings are, and its status. */
export function SiteHeader({ siteId, onBack }) {
  const site = useSite(siteId);
  const inAlarm = useOpenAlerts(siteId).length > 0 || site?.status === 'alarm';
  return (
    <View style={pageStyle(true)}>
      <Header
        title={site?.name}
        subtitle={<Freshness siteId={siteId} />}
        onBack={onBack}
        actions={<SiteStatusChip siteId={siteId} inAlarm={inAlarm} />}
      />
      <ConnectionBanner siteId={siteId} style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  freshness: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.dim },
  liveDot: { backgroundColor: colors.good },
  age: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  banner: { marginBottom: space.md },
});
