import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads our own copy of the QR decoder. Left alone, expo-camera would fetch it from a CDN. */
export async function prepareDecoder(): Promise<true> {
  const { prepareZXingModule } = await import('barcode-detector');
  const overrides = { locateFile: (): string => Asset.fromModule(reader).uri };
  await prepareZXingModule({ overrides, fireImmediately: true });
  return true;
}
