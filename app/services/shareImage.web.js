/** Renders a mounted view to a PNG and downloads it as `fileName`. */
export async function shareImage(view, { fileName }) {
  // Loaded on demand: on the web it brings html2canvas, which most visits never need.
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = fileName;
  link.click();
}
