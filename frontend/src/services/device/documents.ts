import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { DocumentService } from '../documentService';

const A4_POINTS = { width: 595, height: 842 };
// The cache directory is left out of backups, unlike the document directory.
const OUTPUT_DIRECTORY_NAME = 'documents';
/** Where expo-print, expo-image-picker and expo-image-manipulator write. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'ImagePicker', 'ImageManipulator'];

const sharePdf = async (bytes: Uint8Array, fileName: string): Promise<void> => {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export const createDeviceDocuments = (): DocumentService => ({
  sharePdf,

  async shareHtmlAsPdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS });
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();
    await sharePdf(bytes, fileName);
  },

  async deleteGeneratedFiles() {
    for (const name of [OUTPUT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
});
