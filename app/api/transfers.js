import { STALE_AFTER_MS } from '@solar-monitor/domain/timing.js';

import { api, ApiError } from './client';

/**
 * A large file may rightly take minutes, so it times out only when it stops moving.
 * `transfer` gets the signal to obey, and a function to call on every progress event.
 */
export async function whileMoving(transfer) {
  const controller = new AbortController();
  let timer;
  function onProgress() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALE_AFTER_MS);
  }
  onProgress();
  try {
    return await transfer(controller.signal, onProgress);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError({ message: 'The server took too long to answer.' });
  } finally {
    clearTimeout(timer);
  }
}

/** Posts a multipart form. A file is the `part` that `pickDocument` or `pickScreenshot` gave. */
export function uploadForm(path, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  return whileMoving((signal, onUploadProgress) =>
    api.postForm(path, form, { signal, onUploadProgress, timeout: 0 }),
  );
}
