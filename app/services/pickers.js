import { MAX_UPLOAD_BYTES } from '@solar-monitor/domain/limits.js';
import { DOCUMENT_TYPES } from '@solar-monitor/domain/schemas/document.js';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

// A browser's form takes the File itself; a phone's takes a description of where it is.
function picked({ file, uri, mimeType }, name, size) {
  if (size > MAX_UPLOAD_BYTES) {
    throw new Error(
      `A file can be at most ${MAX_UPLOAD_BYTES / 1024 ** 2} MB. This one is larger.`,
    );
  }
  return { name, part: file ?? { uri, name, type: mimeType ?? 'application/octet-stream' } };
}

/** Opens the system's file picker. Gives `{ name, part }`, or null if the user backs out. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ type: Object.keys(DOCUMENT_TYPES), base64: false });
  return assets?.[0] ? picked(assets[0], assets[0].name, assets[0].size) : null;
}

export async function pickScreenshot() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Makes an iPhone hand over JPEG in place of HEIC, which few others can show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const image = assets?.[0];
  return image ? picked(image, image.fileName ?? 'Screenshot', image.fileSize) : null;
}
