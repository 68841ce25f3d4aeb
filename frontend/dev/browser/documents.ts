import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Asset } from 'expo-asset';

import { computeSha256 } from '../../src/services/device/computeSha256';
import type { DocumentService } from '../../src/services/documentService';
import { readSetting, recordEvent } from './settings';

const TEMPLATE_CACHE_NAME = 'pecule-form-templates';

const readBytes = async (response: Response): Promise<Uint8Array> =>
  new Uint8Array(await response.arrayBuffer());

const downloadFile = (content: BlobPart, type: string, fileName: string): void => {
  if (readSetting('isExportFailing', false)) throw new Error('isExportFailing is set');

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
};

/** Downloads replace the share sheet. A browser cannot print to a file, so HTML stays HTML. */
export const createBrowserDocuments = (): DocumentService => ({
  shareHtmlAsPdf: async (html, fileName) => downloadFile(html, 'text/html', `${fileName}.html`),
  sharePdf: async (bytes, fileName) =>
    downloadFile(new Uint8Array(bytes), 'application/pdf', fileName),
  loadFont: () => fetch(Asset.fromModule(Inter_400Regular).uri).then(readBytes),
  computeSha256,

  async readCachedTemplate(sha256) {
    const response = await caches.match(sha256, { cacheName: TEMPLATE_CACHE_NAME });
    return response ? readBytes(response) : null;
  },

  async cacheTemplate(sha256, bytes) {
    const cache = await caches.open(TEMPLATE_CACHE_NAME);
    await cache.put(sha256, new Response(new Uint8Array(bytes)));
  },

  async deleteGeneratedFiles() {
    await caches.delete(TEMPLATE_CACHE_NAME);
    recordEvent('generatedFilesDeleted');
  },
});
