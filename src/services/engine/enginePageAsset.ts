import { Asset } from 'expo-asset';
import enginePageModule from '../../../generated/engine.html';

/** Resolves to the URI of the engine page on the device. */
export async function loadEnginePageUri(): Promise<string> {
  // Android keeps its copy in a cache that the system may purge. A shared Asset would remember the
  // first copy, whereas a new one checks that the file still exists.
  const asset = await new Asset(Asset.fromModule(enginePageModule)).downloadAsync();
  if (asset.localUri === null) throw new Error(`Asset ${asset.name} has no localUri`);
  return asset.localUri;
}
