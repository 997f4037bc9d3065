import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { api, authHeaders } from '../api/client';
import { whileMoving } from '../api/transfers';

// Not the cache folder: the system empties that, and a manual is most needed where there is no signal.
const store = () => new Directory(Paths.document, 'files');

async function download(fileUrl, target) {
  // Android leaves half a file behind when a download fails.
  const partial = new File(target.parentDirectory, '.partial');
  try {
    await whileMoving((signal, onProgress) =>
      File.downloadFileAsync(api.getUri({ url: fileUrl }), partial, {
        headers: authHeaders(),
        idempotent: true,
        signal,
        onProgress,
      }),
    );
  } catch (cause) {
    throw new Error('The file could not be downloaded.', { cause });
  }
  await partial.move(target);
}

/** The address of this device's copy of a file, which is downloaded the first time. */
export async function storedFileUri({ key, fileUrl, fileName }) {
  // A folder each, so that the file keeps the name that the share sheet shows.
  const folder = new Directory(store(), key);
  const file = new File(folder, fileName);
  if (!file.exists) {
    folder.create({ intermediates: true, idempotent: true });
    await download(fileUrl, file);
  }
  return file.uri;
}

export async function forgetFiles(matchesKey) {
  if (!store().exists) return;
  for (const folder of store().list()) if (matchesKey(folder.name)) folder.delete();
}

export const shareFile = (uri, { fileName, mime }) =>
  shareAsync(uri, { mimeType: mime, dialogTitle: fileName });
