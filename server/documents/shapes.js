import { DOCUMENT_CATEGORIES, DOCUMENT_TYPES } from '../../domain/schemas/document.js';
import { choice, COUNT, each, ID, named, orNull, TEXT, TIME } from '../http/shapes.js';

export const DOCUMENT = named('Document', {
  id: ID,
  siteId: orNull(ID),
  category: choice(...DOCUMENT_CATEGORIES),
  ...each(['title', 'fileUrl'], TEXT),
  mime: choice(...Object.keys(DOCUMENT_TYPES)),
  size: COUNT,
  uploadedAt: TIME,
});
