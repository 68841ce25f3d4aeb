import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { DocumentService } from '../documentService';
import { computeSha256 } from './computeSha256';
import { deleteCacheDirectory } from './deleteFromCache';
import { runSystemScreen } from './systemScreens';

/** A4 in points. Without `textZoom`, Android prints at the phone's font size setting. */
const PRINT_OPTIONS = { width: 595, height: 842, textZoom: 100 };
// The cache directory is left out of backups, unlike the document directory.
const OUTPUT_DIRECTORY_NAME = 'documents';
/** Erased with the user's data, because a cached form shows which benefit was claimed. */
const TEMPLATE_DIRECTORY_NAME = 'form_templates';
/** Where expo-print, expo-image-picker and expo-image-manipulator write. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'ImagePicker', 'ImageManipulator'];

const getTemplateFile = (sha256: string): File =>
  new File(Paths.cache, TEMPLATE_DIRECTORY_NAME, `${sha256}.pdf`);

const writeFile = (file: File, bytes: Uint8Array): void => {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
};

const sharePdf = async (bytes: Uint8Array, fileName: string): Promise<void> => {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
  writeFile(file, bytes);
  await runSystemScreen(() =>
    Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  );
};

const documents: DocumentService = {
  sharePdf,
  computeSha256,

  async shareHtmlAsPdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html, ...PRINT_OPTIONS });
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();
    await sharePdf(bytes, fileName);
  },

  async loadFont() {
    const { localUri, uri } = await Asset.fromModule(Inter_400Regular).downloadAsync();
    return new File(localUri ?? uri).bytes();
  },

  async readCachedTemplate(sha256) {
    const file = getTemplateFile(sha256);
    return file.exists ? file.bytes() : null;
  },

  cacheTemplate: async (sha256, bytes) => writeFile(getTemplateFile(sha256), bytes),

  async deleteGeneratedFiles() {
    for (const name of [
      OUTPUT_DIRECTORY_NAME,
      TEMPLATE_DIRECTORY_NAME,
      ...LIBRARY_DIRECTORY_NAMES,
    ]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

/** Deletes earlier exports, which had to outlive their share sheet for the receiving app. */
export const createDeviceDocuments = (): DocumentService => {
  deleteCacheDirectory(OUTPUT_DIRECTORY_NAME);
  return documents;
};
