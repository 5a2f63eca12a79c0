export const colors = {
  page: '#F4F7FB',
  white: '#FFFFFF',
  edge: '#D9E2EC',
  chipEdge: '#BCC9D8',
  inputEdge: '#7C8BA0',
  ink: '#1E293B',
  muted: '#5F6F85',
  navy: '#173B6C',
  navyRaised: '#30507C',
  navyDeep: '#0F2A50',
  mist: '#C9D7EC',
  orange: '#F28C28',
  orangeText: '#A84F00',
  red: '#C03535',
  alarm: '#A62B2B',
  green: '#146948',
  sea: '#2A5793',
  shallows: '#4A7BBE',
  sand: '#FFF0DD',
  veil: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(15, 42, 80, 0.55)',
  clear: 'transparent',
};

export const tones = {
  navy: { tint: '#E6EEFA', edge: '#C9D7EC', text: colors.navy },
  green: { tint: '#E7F7EF', edge: '#B5E2CB', text: colors.green },
  gold: { tint: '#FFF8E5', edge: '#EEDA9A', text: '#7A6118' },
  red: { tint: '#FDECEC', edge: '#F2B9B9', text: '#A03333' },
  grey: { tint: '#EDF1F6', edge: colors.edge, text: '#526176' },
};

/** A flag is always an icon and a word as well as a colour. */
export const flagLooks = {
  green: { icon: 'flag', tone: 'green', fill: colors.green },
  yellow: { icon: 'flag-minus', tone: 'gold', fill: tones.gold.text },
  red: { icon: 'flag-remove', tone: 'red', fill: colors.red },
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
