import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceDocuments } from '../../../src/services/device/documents';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'cache/inter.ttf' }) }) },
}));
jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 1 }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    listUris = () => [...mockFiles.keys()].filter(uri => `${uri}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.listUris().length > 0;
    }
    create = ({ overwrite }) => {
      if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    };
    write = bytes => mockFiles.set(this.uri, bytes);
    bytes = async () => mockFiles.get(this.uri);
    delete = () => {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach(uri => mockFiles.delete(uri));
    };
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const BYTES = Uint8Array.from([97, 98, 99]);
const documents = createDeviceDocuments();

beforeEach(() => mockFiles.clear());

it('shares a PDF from the cache directory, replacing the previous export', async () => {
  await documents.sharePdf(Uint8Array.from([0]), 'cerfa.pdf');
  await documents.sharePdf(BYTES, 'cerfa.pdf');

  expect(mockFiles.get('cache/documents/cerfa.pdf')).toEqual(BYTES);
  expect(shareAsync).toHaveBeenLastCalledWith('cache/documents/cerfa.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('prints HTML on A4 and keeps only the named file', async () => {
  mockFiles.set('cache/Print/1.pdf', BYTES);
  printToFileAsync.mockResolvedValue({ uri: 'cache/Print/1.pdf' });

  await documents.shareHtmlAsPdf('<p>Bonjour</p>', 'resume.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Bonjour</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect([...mockFiles.keys()]).toEqual(['cache/documents/resume.pdf']);
});

it('deletes earlier exports at launch, and keeps the templates', () => {
  mockFiles.set('cache/documents/cerfa.pdf', BYTES).set('cache/form_templates/abc.pdf', BYTES);

  createDeviceDocuments();

  expect([...mockFiles.keys()]).toEqual(['cache/form_templates/abc.pdf']);
});

it('reads a template back under its hash only', async () => {
  await documents.cacheTemplate('abc', BYTES);

  await expect(documents.readCachedTemplate('abc')).resolves.toEqual(BYTES);
  await expect(documents.readCachedTemplate('def')).resolves.toBeNull();
});

it('computes the digest in hexadecimal with its leading zeros', async () => {
  await expect(documents.computeSha256(BYTES)).resolves.toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
  );
});

it('reads the font from the local copy of its asset', async () => {
  mockFiles.set('cache/inter.ttf', BYTES);

  await expect(documents.loadFont()).resolves.toEqual(BYTES);
});

it('deletes exports, templates and photos, and nothing else', async () => {
  await documents.sharePdf(BYTES, 'cerfa.pdf');
  await documents.cacheTemplate('abc', BYTES);
  mockFiles.set('cache/ImagePicker/letter.jpg', BYTES).set('cache/inter.ttf', BYTES);

  await documents.deleteGeneratedFiles();

  expect([...mockFiles.keys()]).toEqual(['cache/inter.ttf']);
});
