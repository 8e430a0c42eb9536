/** Phones read QR codes with the system's own reader, which needs no preparing. */
export function prepareQrReader(): Promise<void> {
  return Promise.resolve();
}
