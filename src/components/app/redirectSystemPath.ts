import { isFileUrl } from '../../services/files/incomingFileService';

/** A file's URL is no route. `useIncomingFiles` opens the file, and navigates by what it holds. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
}
