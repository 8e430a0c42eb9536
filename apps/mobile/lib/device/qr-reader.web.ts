/** Left alone, the reader that expo-camera uses would fetch its WebAssembly from a CDN. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

const overrides = { locateFile: (file: string): string => `/vendor/${file}` };
