import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** On the web a covered screen stays in the page, where the Tab key would otherwise reach it. */
export function InertWhenCovered({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.screen}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
