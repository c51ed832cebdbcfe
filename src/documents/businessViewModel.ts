import {
  type BusinessProfile,
  getLogoDataUri,
  type Logo,
} from '../domain/businessProfile';
import { cleanSingleLineText } from '../domain/userText';

/** Bounds the header's height. Further lines are joined to the last one. */
const MAX_ADDRESS_LINE_COUNT = 4;
/** A logo at least this much wider than high goes above the name. */
const WIDE_LOGO_ASPECT_RATIO = 1.8;
const WIDE_LOGO_BOX = { width: 200, height: 48 };
const COMPACT_LOGO_BOX = { width: 56, height: 76 };

/** The size is the printed size, in points. */
export interface LogoViewModel {
  dataUri: string;
  width: number;
  height: number;
  position: 'above' | 'beside';
}

/** The business details as every document prints them. */
export interface BusinessViewModel {
  name: string;
  /** The address, then the contact line. */
  detailLines: string[];
  logo: LogoViewModel | null;
}

export function createBusinessViewModel(
  { name, addressText, contactLine }: BusinessProfile,
  logo: Logo | null,
): BusinessViewModel {
  const detailLines = [...splitAddress(addressText ?? ''), contactLine ?? ''];
  return {
    name,
    detailLines: detailLines.filter(line => line !== ''),
    logo: logo && createLogoViewModel(logo),
  };
}

function splitAddress(addressText: string): string[] {
  const lines = addressText
    .split('\n')
    .map(cleanSingleLineText)
    .filter(line => line !== '');
  const lastIndex = MAX_ADDRESS_LINE_COUNT - 1;
  return [...lines.slice(0, lastIndex), lines.slice(lastIndex).join(', ')];
}

function createLogoViewModel(logo: Logo): LogoViewModel {
  const { width, height } = logo;
  const isWide = width / height >= WIDE_LOGO_ASPECT_RATIO;
  const box = isWide ? WIDE_LOGO_BOX : COMPACT_LOGO_BOX;
  const scale = Math.min(box.width / width, box.height / height);
  return {
    // The PDF renderer on iOS cannot load a local file.
    dataUri: getLogoDataUri(logo),
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
    position: isWide ? 'above' : 'beside',
  };
}
