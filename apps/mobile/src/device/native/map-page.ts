import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import mapPageAssetId from '../../../assets/generated/map-page.html';

/** The page is an asset, so that it is not part of the bytecode that every launch loads. It needs no connection. */
export async function readMapPage(): Promise<string> {
  const { localUri } = await Asset.fromModule(mapPageAssetId).downloadAsync();
  if (localUri === null) throw new Error('Asset.downloadAsync gave no localUri for map-page.html');
  return new File(localUri).text();
}
