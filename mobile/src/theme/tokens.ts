import type { TextStyle } from 'react-native';

export const colors = {
  screenBackground: '#000000',
  sheetBackground: '#111111',
  cardBackground: '#1C1C1E',
  inputBackground: '#262626',
  raisedBackground: '#3A3A3C',
  selectedBackground: '#E8E8E8',
  accentBackground: '#221F4D',
  errorBackground: '#2E1115',
  /** Behind controls that sit on top of art. */
  overlayBackground: 'rgba(0, 0, 0, 0.58)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  borderColor: '#262626',
  textPrimary: '#FFFFFF',
  textSecondary: '#9A9AA0',
  textOnSelected: '#000000',
  accentColor: '#6C63FF',
  /** Under white text. */
  accentFill: '#6258F5',
  /** Accent-colored text on a dark background. */
  accentText: '#B3AEFF',
  coinColor: '#FFC83D',
  errorColor: '#ED4956',
  /** Under white text. */
  errorFill: '#D42F3F',
  successColor: '#32D74B',
  closetCenter: '#FFE9C4',
  closetMiddle: '#FFBCCB',
  closetEdge: '#C9A8FF',
  rewardCardStart: '#4B41D6',
  rewardCardEnd: '#9345D8',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 6, tile: 18, bubble: 18, scene: 24, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, header: 56, tabBar: 60, icon: 22 } as const;

export const typography = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  tileLabel: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  // iOS misaligns the text of a TextInput that has a lineHeight.
  input: { fontSize: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 1.4;

/** For text that shares a bar with controls: a tab's title and its label in the tab bar. */
export const MAX_BAR_FONT_SCALE = 1.1;

/** The longest time between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** How long a single tap on a photo or a waveform waits for a second tap before it takes effect. */
export const SECOND_TAP_TIMEOUT_MS = 250;
