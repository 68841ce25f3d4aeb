import type { DocumentService } from '../../src/services/documentService';
import { readSetting, recordEvent } from './settings';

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
  deleteGeneratedFiles: async () => recordEvent('generatedFilesDeleted'),
});
