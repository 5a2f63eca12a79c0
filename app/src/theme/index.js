export const colors = {
  background: '#F4F7FB',
  surface: '#FFFFFF',
  border: '#D9E2EC',
  borderStrong: '#BCC9D8',
  placeholder: '#E4EAF2',
  inputBorder: '#7C8BA0',
  text: '#1E293B',
  textMuted: '#5F6F85',
  primary: '#173B6C',
  primaryDark: '#0F2A50',
  primaryTint: 'rgba(23, 59, 108, 0.08)',
  textOnPrimary: '#FFFFFF',
  textOnPrimaryMuted: '#C9D7EC',
  overlayOnPrimary: 'rgba(255, 255, 255, 0.14)',
  accent: '#F28C28',
  accentText: '#A84F00',
  danger: '#C03535',
  emergency: '#A62B2B',
  success: '#146948',
  sky: '#E6EEFA',
  sea: '#4A7BBE',
  farSea: '#C9D7EC',
  sand: '#FFF0DD',
  backdrop: 'rgba(15, 42, 80, 0.55)',
  transparent: 'transparent',
};

export const tones = {
  info: { tint: '#E6EEFA', edge: '#C9D7EC', text: colors.primary },
  success: { tint: '#E7F7EF', edge: '#B5E2CB', text: colors.success },
  warning: { tint: '#FFF8E5', edge: '#EEDA9A', text: '#7A6118' },
  danger: { tint: '#FDECEC', edge: '#F2B9B9', text: '#A03333' },
  neutral: { tint: '#EDF1F6', edge: colors.border, text: '#526176' },
};

/** A flag is always an icon and a word as well as a colour. */
export const flagLooks = {
  green: { icon: 'flag', tone: 'success', fill: colors.success },
  yellow: { icon: 'flag-minus', tone: 'warning', fill: tones.warning.text },
  red: { icon: 'flag-remove', tone: 'danger', fill: colors.danger },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, side: 24, xxl: 32 };

export const radius = { tile: 14, control: 18, card: 24, hero: 28, round: 999 };

export const size = { target: 48, mainAction: 56, roundButton: 44, tabBar: 70 };

export const shadow = { boxShadow: '0 6px 14px rgba(23, 59, 108, 0.08)' };

const regular = { fontFamily: 'Inter_400Regular' };
const semiBold = { fontFamily: 'Inter_600SemiBold' };
const bold = { fontFamily: 'Inter_700Bold' };

export const type = {
  figure: { ...bold, fontSize: 36, lineHeight: 44, letterSpacing: -1.2 },
  title: { ...bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { ...bold, fontSize: 20, lineHeight: 26 },
  action: { ...bold, fontSize: 17, lineHeight: 22 },
  input: { ...regular, fontSize: 17 },
  strong: { ...bold, fontSize: 15, lineHeight: 21 },
  body: { ...regular, fontSize: 15, lineHeight: 23 },
  label: { ...semiBold, fontSize: 14, lineHeight: 18 },
  small: { ...regular, fontSize: 13, lineHeight: 19 },
  pill: { ...bold, fontSize: 13, lineHeight: 18 },
  capitals: { ...bold, fontSize: 12, lineHeight: 16, letterSpacing: 2, textTransform: 'uppercase' },
  tab: { ...semiBold, fontSize: 11.5, lineHeight: 16 },
};

/** Text follows the phone's setting to 200%. What is large already, or in the tab bar, grows less. */
export function maxTextScale(variant) {
  return { figure: 1.2, title: 1.4, heading: 1.6, action: 1.6, tab: 1.15 }[variant] ?? 2;
}
