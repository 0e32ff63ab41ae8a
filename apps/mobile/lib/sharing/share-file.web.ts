import type { SharedFile } from './shared-file';

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, contents, encoding }: SharedFile): Promise<void> {
  const data =
    encoding === 'base64' ? Uint8Array.from(atob(contents), (byte) => byte.charCodeAt(0)) : contents;
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
