import type {TextStyle} from 'react-native';

export const colors = {
  background: '#E9F0F4',
  surface: '#FFFFFF',
  divider: '#DCE5EA',
  border: '#B9C5CB',
  text: '#2B2B2B',
  textSecondary: '#5B666B',
  header: '#06403F',
  headerControl: '#245756',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#BFE3E2',
  onHeaderPositive: '#A5E8C3',
  onHeaderNegative: '#FFC9C1',
  action: '#077371',
  onAction: '#FFFFFF',
  actionTint: '#E9F5F7',
  success: '#176B40',
  warning: '#9A5B00',
  danger: '#B3382C',
  scrim: 'rgba(6, 32, 32, 0.5)',
} as const;

/** Each figure has the same fill in every chart. */
export const figureColors = {
  billed: '#8FA9B5',
  received: '#0A9F9D',
  open: '#E8A33D',
  rejected: '#D9584A',
} as const;

/** Shades of the open color, darker with age. */
export const ageColors = {
  notDue: '#F2CD92',
  days1To30: figureColors.open,
  days31To60: '#D98A2B',
  days61To90: '#C46E1F',
  over90: '#A85416',
} as const;

export const tones = {
  success: {foreground: colors.success, background: '#E3F4EA'},
  info: {foreground: '#2563A8', background: '#E4EEF9'},
  warning: {foreground: colors.warning, background: '#FCF0DB'},
  danger: {foreground: colors.danger, background: '#FBE7E4'},
  dispute: {foreground: '#5B4BB7', background: '#ECE9FA'},
  neutral: {foreground: colors.textSecondary, background: '#E9EEF1'},
  action: {foreground: colors.action, background: colors.actionTint},
} as const;

export type Tone = keyof typeof tones;

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 36, lineHeight: 44},
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  subheading: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  large: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  captionStrong: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  caption: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 16,
    color: colors.textSecondary,
  },
} satisfies Record<string, TextStyle>;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {card: 12, control: 10, sheet: 20, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  /** Wider windows show the content as a centered column. */
  maxContentWidth: 640,
  /** Narrower windows stack what otherwise sits side by side. */
  minRegularWidth: 360,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(6, 64, 63, 0.08)',
  raised: '0 4px 12px rgba(6, 64, 63, 0.28)',
} as const;
