import { randomBytes } from 'node:crypto';

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Starts as a PDF does. The rest is random, so that a misplaced chunk shows. */
export const pdfBytes = (size = 100) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)], size);

/** A multipart form in which every Buffer is a file. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value]), 'upload.pdf');
    else if (value !== undefined) form.append(name, value);
  }
  return form;
}

export const documentForm = (fields) =>
  formOf({ file: pdfBytes(), title: 'Service contract', category: 'contract', ...fields });

export async function download(server, { token }, fileUrl) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(server.url + fileUrl, { headers });
  return { headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}
