import { isRunningInExpoGo } from 'expo';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { PdfFallback } from './PdfFallback';

export function PdfView({ uri, onOpenElsewhere }) {
  const [failed, setFailed] = useState(false);
  if (failed || isRunningInExpoGo()) return <PdfFallback onOpen={onOpenElsewhere} />;

  // Required only here, because it crashes on import in Expo Go, which lacks its native half.
  const Pdf = require('react-native-pdf').default;
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={() => setFailed(true)}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.canvas },
});
