import { StyleSheet } from 'react-native';
import { countText, numberText } from '../../helpers/formatNumber';
import { needsAttention } from '../../helpers/siteList';
import { useIsUpToDate } from '../../hooks/useIsUpToDate';
import { space } from '../../theme';
import { Text } from '../Text';

/** "200 sites · 2 need attention · 5 offline", from `siteRows`. It sits right under the title. */
export function FleetSummary({ rows }) {
  // Cut off from the server, which sites are offline would be a guess.
  const upToDate = useIsUpToDate();
  if (rows.length === 0) return null;
  const troubled = rows.filter(needsAttention).length;
  const offline = upToDate ? rows.filter(({ site }) => site.status === 'offline').length : 0;
  const facts = [
    countText(rows.length, 'site'),
    troubled && `${countText(troubled, 'needs', 'need')} attention`,
    offline && `${numberText(offline)} offline`,
  ];
  return (
    <Text variant="caption" style={styles.summary}>
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: -space.lg } });
