import { clearsText, delayText, unbroken, watchingText } from '../../helpers/ruleWords';
import { useDevices } from '../../hooks/useDevices';
import { Text } from '../Text';

/** What a rule watches and what that reads now. Each reading re-renders only this line. */
export function Watching({ site, rule, withClearLevel, style }) {
  const devices = useDevices(site.id).data;
  const facts = [
    devices && watchingText(rule, devices, site.timezone),
    rule.forSeconds > 0 && `waits ${delayText(rule.forSeconds)}`,
    withClearLevel && rule.value !== null && clearsText(rule),
  ];
  return (
    <Text variant="caption" style={style}>
      {unbroken(facts.filter(Boolean).join(' · '))}
    </Text>
  );
}
