import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/** Renders a mounted view to a PNG called `fileName` and opens the share sheet with it. */
export async function shareImage(view, { fileName, title }) {
  const captured = await captureRef(view, { format: 'png', result: 'base64' });
  // The capture's own temporary file has a random name, which the recipient would see.
  const file = new File(Paths.cache, fileName);
  file.write(captured, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
