const CENTRE_CODE_PATTERN = /^(?:https?:\/\/\S+\/c\/)?([a-z0-9-]{3,32})\/?(?:[?#]\S*)?$/i;

/** A centre's QR code holds `<server URL>/c/<code>` or the bare code. Other content gives null. */
export function parseCentreCode(qrContent: string): string | null {
  return CENTRE_CODE_PATTERN.exec(qrContent.trim())?.[1] ?? null;
}
