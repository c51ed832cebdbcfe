/** Pastel fills and what is drawn on them, which both themes share. */
const FILL_COLORS = {
  moneyInFill: '#53EFAE',
  moneyOutFill: '#FCA1A2',
  accentFill: '#9D97E9',
  highlightFill: '#C7FB33',
  onFill: '#252233',
  switchTrack: '#0FA874',
  switchThumb: '#FFFFFF',
  dangerFill: '#BE2B37',
  onDangerFill: '#FFFFFF',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#C9C8D6',
  inverseAccent: '#A0F5A0',
  inverseTrack: '#FFFFFF1F',
  transparent: 'transparent',
  /** For gradients, where iOS blends `transparent` as black. */
  transparentWhite: '#FFFFFF00',
};

const LIGHT_COLORS = {
  ...FILL_COLORS,
  background: '#F6F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F2',
  surfaceOnGradient: '#FFFFFF8C',
  border: '#E5E5EA',
  controlOutline: '#8A8E96',
  textPrimary: '#252233',
  textSecondary: '#63676F',
  primary: '#252233',
  onPrimary: '#FFFFFF',
  moneyInText: '#067A55',
  moneyInBackground: '#DDFCEF',
  dangerText: '#BE2B37',
  dangerBackground: '#FEECEC',
  warningText: '#6E4A00',
  warningBackground: '#FFF4D6',
  infoBackground: '#ECEAFF',
  inverseSurface: '#252233',
  backdrop: '#14131C80',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...FILL_COLORS,
  background: '#14131C',
  surface: '#211F2E',
  surfaceMuted: '#2E2C3F',
  surfaceOnGradient: '#FFFFFF24',
  border: '#37354A',
  controlOutline: '#7C7A90',
  textPrimary: '#F5F5FA',
  textSecondary: '#ABAABC',
  primary: '#53EFAE',
  onPrimary: '#252233',
  moneyInText: '#53EFAE',
  moneyInBackground: '#173A31',
  dangerText: '#FCA1A2',
  dangerBackground: '#42262E',
  warningText: '#F0BF54',
  warningBackground: '#3D3216',
  infoBackground: '#2F2B55',
  inverseSurface: '#2E2C3F',
  backdrop: '#000000A6',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** From the bottom left to the top right. */
  headerGradient: string[];
  /** Replaces `headerGradient` while Home shows a loss. */
  lossGradient: string[];
  /** A `boxShadow` value. */
  cardShadow: string | undefined;
  /** A `boxShadow` value for cards that float over artwork. */
  raisedShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  headerGradient: ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'],
  lossGradient: ['#D1CCFF', '#F3CDEB', '#FDC9C2', '#FDE3A7'],
  cardShadow: '0 2px 10px #2522330F',
  raisedShadow: '0 12px 32px #25223324',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  headerGradient: ['#3B3570', '#1B5566', '#14604A', '#3F5E10'],
  lossGradient: ['#3B3570', '#532F5C', '#632F3A', '#5E4316'],
  cardShadow: undefined,
  raisedShadow: '0 12px 32px #00000066',
};

export const BRAND_GRADIENT = ['#C6C2FF', '#72E1F5', '#53EFAE', '#B5FA01'];

/** Offsets of the four colours of the header and brand gradients. */
export const GRADIENT_LOCATIONS = [0, 0.3, 0.68, 1];

export const AVATAR_BACKGROUNDS = [
  '#E6E3FF',
  '#D5F5FB',
  '#D6FAEA',
  '#EBFBC0',
  '#FDEFCB',
];
