import { object } from 'yup';
import { choiceField, requiredText, textField } from './fields.js';

export const DOCUMENT_CATEGORIES = ['contract', 'warranty', 'service_report', 'manual'];
export const MAX_TITLE_LENGTH = 120;

/** What can be uploaded, with each type's file extension. None of them can carry a web page. */
export const IMAGE_TYPES = { 'image/png': 'png', 'image/jpeg': 'jpg', 'image/webp': 'webp' };
export const DOCUMENT_TYPES = { 'application/pdf': 'pdf', ...IMAGE_TYPES };

export const documentListSchema = object({ siteId: textField('Site', 64) });

export const documentSchema = documentListSchema.shape({
  title: requiredText('Title', MAX_TITLE_LENGTH),
  category: choiceField('Category', DOCUMENT_CATEGORIES).required('Category is required'),
});
