import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

import { colors } from '../theme';

export const SOURCE_ICONS = {
  pv: 'white-balance-sunny',
  grid: 'transmission-tower',
  load: 'home-lightning-bolt',
  battery: 'battery-medium',
  generator: 'engine',
};

export const DEVICE_ICONS = {
  inverter: 'sine-wave',
  battery: 'battery-high',
  generator: 'engine',
  meter: 'gauge',
  gateway: 'router-wireless',
};

/**
 * A Material Design icon. It is decoration: the words beside it, or its button, carry the label.
 * Write each name out whole, since the web build keeps only those that it finds in the sources.
 */
export function Icon({ name, size = 20, color = colors.text, style }) {
  // A fixed box keeps the layout still while the icon font loads.
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={[box, style]} />
  );
}
