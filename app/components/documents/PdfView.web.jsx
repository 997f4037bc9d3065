import { StyleSheet } from 'react-native';

import { PdfFallback } from './PdfFallback';

export function PdfView({ uri, title, onOpenElsewhere }) {
  if (!navigator.pdfViewerEnabled) return <PdfFallback onOpen={onOpenElsewhere} />;
  return <iframe src={uri} title={title} style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderWidth: 0 },
});
