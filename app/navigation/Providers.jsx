import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QuestionDialog } from '../components/QuestionDialog';
import { queryClient } from '../services/resources';
import { colors } from '../theme';

/** What every screen expects above it. */
export function Providers({ children }) {
  return (
    <View role="main" style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          {children}
          <QuestionDialog />
        </QueryClientProvider>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.canvas } });
