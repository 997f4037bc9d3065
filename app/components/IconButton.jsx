import { StyleSheet } from 'react-native';

import { layout } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, size = 24, onPress, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      {...props}
      style={[styles.target, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: layout.touch,
    height: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
