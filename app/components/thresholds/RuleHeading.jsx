import { StyleSheet, View } from 'react-native';

import { api } from '../../api/client';
import { ruleTitle, unbroken } from '../../helpers/ruleWords';
import { useRuleAction } from '../../hooks/useRuleForm';
import { colors, layout, space } from '../../theme';
import { Banner } from '../Banner';
import { WATCHED } from '../charts/series';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Pinned, Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

function iconOf({ metric, comparator, severity }) {
  if (metric === 'socPct') return comparator === 'below' ? 'battery-low' : 'battery-high';
  if (comparator === 'below') return 'snowflake-thermometer';
  return severity === 'critical' ? 'thermometer-alert' : 'thermometer';
}

/**
 * The top of a rule's card: its title, which opens and closes it, and its switch, which acts at
 * once. Children go under the title, and open the card too.
 */
export function RuleHeading({ siteId, rule, title, isOpen, mayEdit, onPress, children }) {
  const turn = useRuleAction(siteId, (enabled) => api.put(`/rules/${rule.id}`, { enabled }));
  const tint = rule.enabled ? WATCHED[rule.metric].color : colors.dim;
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => onPress()}>
        <View style={styles.titleRow}>
          <Icon name={iconOf(rule)} size={22} color={tint} />
          <Text
            variant={isOpen ? 'heading' : 'strong'}
            color={rule.enabled ? colors.text : colors.muted}
            style={styles.title}
          >
            {unbroken(title)}
          </Text>
        </View>
        {children}
      </Touchable>
      <View style={styles.corner}>
        {mayEdit ? (
          <Toggle
            hideLabel
            label={ruleTitle(rule)}
            value={turn.isPending ? turn.variables : rule.enabled}
            disabled={turn.disabled}
            onChange={turn.mutate}
          />
        ) : (
          <Pinned>
            <Chip label={rule.enabled ? 'On' : 'Off'} />
          </Pinned>
        )}
      </View>
      <Banner
        tone="critical"
        message={turn.error && `Not switched ${turn.variables ? 'on' : 'off'}`}
        detail={turn.error?.message}
        style={styles.failure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: 56,
  },
  title: { flexShrink: 1 },
  corner: { position: 'absolute', right: 0, minHeight: layout.touch, justifyContent: 'center' },
  failure: { marginTop: space.sm },
});
