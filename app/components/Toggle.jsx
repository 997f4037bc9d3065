import { StyleSheet, View } from 'react-native';

import { colors, layout, radius } from '../theme';
import { formInput } from './formInput';
import { Row } from './Section';
import { Touchable } from './Touchable';

/** A switch whose whole row can be tapped. With `hideLabel` it is the switch alone. */
export const Toggle = formInput(function Toggle({
  label,
  hideLabel,
  detail,
  icon,
  value,
  onChange,
  disabled,
  style,
}) {
  const behaviour = {
    role: 'switch',
    'aria-label': label,
    'aria-checked': Boolean(value),
    disabled,
    onPress: () => onChange(!value),
  };
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return hideLabel ? (
    <Touchable {...behaviour} style={[styles.target, style]}>
      {track}
    </Touchable>
  ) : (
    <Row {...behaviour} label={label} detail={detail} icon={icon} chevron={false} style={style}>
      {track}
    </Row>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: layout.touch, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onFill },
});
