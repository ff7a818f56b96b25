import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import enginePageModule from '../../generated/engine.html';
import { deleteSharedFiles } from './sharing/shareService';

/** Engine pages, and the exports that versions up to 1.2.0 wrote into the cache's root. */
const OWN_FILE_EXTENSIONS = ['.html', '.py'];

/** expo-asset names its copy of an asset by the hash, so each update leaves a 29 MB file behind. */
function deleteOutdatedFiles(): void {
  const currentPageName = `ExponentAsset-${Asset.fromModule(enginePageModule).hash}.html`;
  for (const entry of Paths.cache.list()) {
    const isOwnFile = entry instanceof File && OWN_FILE_EXTENSIONS.includes(entry.extension);
    if (isOwnFile && entry.name !== currentPageName) entry.delete();
  }
}

/** Deletes the cached files of earlier launches. A failure is retried at the next launch. */
export function cleanCache(): void {
  try {
    deleteSharedFiles();
    deleteOutdatedFiles();
  } catch (error) {
    console.warn('cleanCache failed', error);
  }
}
