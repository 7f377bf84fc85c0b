// The browser's twin of files.js. It downloads instead of sharing, so it leaves no temporary file.
import { getDocumentAsync } from 'expo-document-picker';

export const countTemporaryFiles = () => 0;

export function removeTemporaryFiles() {}

export function removeCachedFiles() {}

export async function shareFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function shareText(text) {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => 'copied');
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed';
    throw error;
  }
}

export async function withPickedFile(read) {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled) return null;
  URL.revokeObjectURL(assets[0].uri);
  return read(assets[0].file);
}
