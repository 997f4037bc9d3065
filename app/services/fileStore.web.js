import { api } from '../api/client';
import { whileMoving } from '../api/transfers';

const objectUrls = new Map();

const ignore = () => undefined;

// Browsers offer this storage only on HTTPS and localhost. Elsewhere a file lasts as long as the page.
const openStore = async () => globalThis.caches?.open('solar-monitor-files').catch(ignore);

async function loadBlob({ key, fileUrl }) {
  const store = await openStore();
  const stored = await store?.match(`/${key}`);
  if (stored) return stored.blob();
  const { data } = await whileMoving((signal, onDownloadProgress) =>
    api.get(fileUrl, { responseType: 'blob', signal, onDownloadProgress, timeout: 0 }),
  );
  await store?.put(`/${key}`, new Response(data)).catch(ignore);
  return data;
}

/** The address of this browser's copy of a file, which is downloaded the first time. */
export async function storedFileUri(file) {
  if (!objectUrls.has(file.key))
    objectUrls.set(file.key, URL.createObjectURL(await loadBlob(file)));
  return objectUrls.get(file.key);
}

export async function forgetFiles(matchesKey) {
  for (const key of [...objectUrls.keys()].filter(matchesKey)) {
    URL.revokeObjectURL(objectUrls.get(key));
    objectUrls.delete(key);
  }
  const store = await openStore();
  for (const request of (await store?.keys()) ?? []) {
    if (matchesKey(request.url.split('/').pop())) await store.delete(request);
  }
}

/** A browser saves the file instead of sharing it. */
export async function shareFile(uri, { fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
