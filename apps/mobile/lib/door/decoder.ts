/** A phone's camera decodes QR codes itself. */
export async function prepareDecoder(): Promise<true> {
  return true;
}
