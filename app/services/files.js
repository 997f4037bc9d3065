import { DOCUMENT_TYPES } from '@solar-monitor/domain/schemas/document.js';

import { forgetFiles, shareFile, storedFileUri } from './fileStore';
import { queryClient } from './resources';
import { session } from './session';

// A name may have 255 bytes, and a character up to 4.
const MAX_NAME_LENGTH = 60;

const listPrefix = (siteId) => `${siteId ?? 'account'}_`;

const safeName = (title) =>
  [...title.replace(/[\s"#%*./:<>?[\\\]^`{|}]+/g, ' ').trim()].slice(0, MAX_NAME_LENGTH).join('');

export const documentFile = ({ id, siteId, title, fileUrl, mime }) => ({
  key: listPrefix(siteId) + id,
  fileName: `${safeName(title) || 'Document'}.${DOCUMENT_TYPES[mime]}`,
  fileUrl,
  mime,
});

export const screenshotFile = ({ id, attachment }) => ({
  key: `feedback_${id}`,
  fileName: 'screenshot',
  fileUrl: attachment.fileUrl,
});

/** Gives the address of the local copy. As a query, two callers share one download. */
export const fileQuery = (file) => ({
  queryKey: [file.fileUrl],
  queryFn: () => storedFileUri(file),
  meta: { offline: false },
});

export async function shareDocument(document) {
  const file = documentFile(document);
  await shareFile(await queryClient.fetchQuery(fileQuery(file)), file);
}

// Tidying up is never worth an error on screen, and it is tried again at the next chance.
const forget = (matchesKey) => forgetFiles(matchesKey).catch(() => {});

/** Drops the local copies of documents that are no longer in their list. */
export function forgetDeletedDocuments(siteId, documents) {
  const listed = new Set(documents.map((document) => documentFile(document).key));
  forget((key) => key.startsWith(listPrefix(siteId)) && !listed.has(key));
}

// Files stay only while a session carries on: across a restart, but not to the next person.
let stateBefore = session.get().state;
session.subscribe(() => {
  const { state } = session.get();
  if (stateBefore !== 'loading' || state !== 'signedIn') forget(() => true);
  stateBefore = state;
});
