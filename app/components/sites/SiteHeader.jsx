import { StyleSheet, View } from 'react-native';
import { agoText } from '../../helpers/formatTime';
import { useFreshness } from '../../hooks/useFreshness';
import { useNow } from '../../hooks/useNow';
import { useOpenAlerts } from '../../hooks/useOpenAlerts';
import { useSite } from '../../hooks/useSite';
import { colors, radius, space } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { IconButton } from '../IconButton';
import { pageStyle } from '../Screen';
import { Pinned, Text } from '../Text';
import { SiteStatusChip } from './SiteStatusChip';

const LONG_NAME = 20;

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

/**
 * What stays above a site's tabs. The name has a line to itself and keeps to it, so that a long
 * one takes no room from the tab.
 */
export function SiteHeader({ siteId, onBack }) {
  const site = useSite(siteId);
  const inAlarm = useOpenAlerts(siteId).length > 0 || site?.status === 'alarm';
  return (
    <View style={pageStyle(true)}>
      <Pinned>
        <View style={styles.header}>
          <IconButton icon="chevron-left" size={28} label="Back" onPress={onBack} />
          <View style={styles.words}>
            <Text
              variant={site?.name.length > LONG_NAME ? 'heading' : 'title'}
              role="heading"
              aria-level={1}
              numberOfLines={1}
            >
              {site?.name}
            </Text>
            <View style={styles.facts}>
              <SiteStatusChip siteId={siteId} inAlarm={inAlarm} />
              <Freshness siteId={siteId} />
            </View>
          </View>
        </View>
        <ConnectionBanner siteId={siteId} style={styles.banner} />
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  freshness: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.dim },
  liveDot: { backgroundColor: colors.good },
  age: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  banner: { marginBottom: space.md },
});
