export const MAX_BUSINESS_NAME_LENGTH = 80;
export const MAX_CONTACT_LINE_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_LOGO_SIDE_LENGTH = 512;

/** Immutable: replacing a logo creates another with a new id. */
export interface Logo {
  id: string;
  width: number;
  height: number;
  pngBase64: string;
}

/** Setup is complete once a journal has a profile. */
export interface BusinessProfile {
  name: string;
  /** ISO 4217 code. */
  currency: string;
  contactLine: string | null;
  addressText: string | null;
  logoId: string | null;
}

export function getLogoDataUri({ pngBase64 }: Logo): string {
  return `data:image/png;base64,${pngBase64}`;
}
