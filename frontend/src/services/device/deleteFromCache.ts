import { Directory, File, Paths } from 'expo-file-system';

const deleteEntry = (getEntry: () => File | Directory): void => {
  try {
    const entry = getEntry();
    if (entry.exists) entry.delete();
  } catch {
    // The next launch deletes what remains.
  }
};

/** Never throws. */
export const deleteCachedFile = (uri: string): void => deleteEntry(() => new File(uri));

/** Never throws. */
export const deleteCacheDirectory = (name: string): void =>
  deleteEntry(() => new Directory(Paths.cache, name));
