import {
  SCHEMA_VERSION,
  SECTION_DIRECTORIES,
  type Release,
  type SectionName,
} from '../domain/content/releaseSchema';
import { ENGINE_VERSION } from '../domain/rules/definitions';
import type { KeyValueStorage } from './services';

const SECTION_NAMES = Object.keys(SECTION_DIRECTORIES) as SectionName[];
const MANIFEST_KEY = 'pecule:content:manifest';

type ReleaseHeader = Omit<Release, SectionName>;

/** Written last, so that an interrupted write leaves no cache instead of a mix of two releases. */
interface Manifest {
  header: ReleaseHeader;
  /** `acceptRelease` drops the rules that this engine cannot read, so a later one downloads again. */
  engineVersion: number;
  sectionLengths: number[];
}

// Android cannot read a value near 2 MB, so each section has its own key.
const getSectionKey = (name: SectionName): string => `pecule:content:${name}`;

/** `release` must have been validated: reading the cache only checks that it is complete. */
export const writeCachedRelease = async (
  storage: KeyValueStorage,
  release: Release
): Promise<void> => {
  const { schemaVersion, rulesetVersion, rulesetDate, publishedAt } = release;
  const sectionLengths: number[] = [];

  await storage.removeItem(MANIFEST_KEY);
  for (const name of SECTION_NAMES) {
    const text = JSON.stringify(release[name]);
    await storage.setItem(getSectionKey(name), text);
    sectionLengths.push(text.length);
  }
  const manifest: Manifest = {
    header: { schemaVersion, rulesetVersion, rulesetDate, publishedAt },
    engineVersion: ENGINE_VERSION,
    sectionLengths,
  };
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
};

/** Resolves to null without a usable cache, and rejects if the cache is corrupt. */
export const readCachedRelease = async (
  storage: KeyValueStorage,
  isRecentEnough: (publishedAt: string) => boolean
): Promise<Release | null> => {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  if (manifestText === null) return null;

  const { header, engineVersion, sectionLengths }: Manifest = JSON.parse(manifestText);
  if (header.schemaVersion !== SCHEMA_VERSION || engineVersion !== ENGINE_VERSION) return null;
  if (!isRecentEnough(header.publishedAt)) return null;

  const sections = await Promise.all(
    SECTION_NAMES.map(async (name, index) => {
      const text = await storage.getItem(getSectionKey(name));
      if (text === null || text.length !== sectionLengths[index]) {
        throw new Error(`cached section ${name} does not have the length in the manifest`);
      }
      return [name, JSON.parse(text)];
    })
  );
  return { ...header, ...Object.fromEntries(sections) };
};
