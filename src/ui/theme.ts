import { createTheme, useTheme as useRestyleTheme } from '@shopify/restyle';

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 44;

/** Each weight is its own family, named as its file, so that every platform finds it. */
export const FONTS = {
  regular: 'Barlow-Medium',
  strong: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  display: 'BarlowCondensed-Bold',
} as const;

const lightColors = {
  clear: 'transparent',
  ground: '#F2F0E6',
  surface: '#FFFFFF',
  sunken: '#E9E7DB',
  line: '#D5D3C5',
  outline: '#7C857E',
  scrim: 'rgba(8, 20, 15, 0.6)',
  ink: '#111F19',
  muted: '#48554E',

  primary: '#145C3C',
  onPrimary: '#FFFFFF',
  primarySoft: '#DDEFE2',
  primaryInk: '#0F4C31',
  primaryBar: '#6FA186',

  danger: '#A62F1C',
  onDanger: '#FFFFFF',
  dangerSoft: '#FAE4DD',
  dangerInk: '#862213',
  dangerLine: '#D39585',

  neutral: '#44534B',
  onNeutral: '#FFFFFF',

  accent: '#FFC53D',
  onAccent: '#1F1800',
  accentSoft: '#FFF2CC',
  accentInk: '#6B4A00',

  board: '#12352A',
  boardRaised: '#1E4A3B',
  boardLine: '#5B8272',
  onBoard: '#FFFFFF',
  onBoardMuted: '#C0D6CB',
  ballLamp: '#4ADE80',
  outLamp: '#FF7A66',

  heat1: '#EEF6EF',
  heat2: '#D3EADA',
  heat3: '#AED8BC',
  heat4: '#7FBF98',
  heat5: '#23774E',
  heat6: '#10482F',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  ground: '#0B1411',
  surface: '#16221D',
  sunken: '#202F28',
  line: '#304239',
  outline: '#75887E',
  scrim: 'rgba(0, 0, 0, 0.72)',
  ink: '#F1F5F0',
  muted: '#AFBFB6',

  primary: '#5CCB8F',
  onPrimary: '#062315',
  primarySoft: '#173A2A',
  primaryInk: '#9BE6BC',
  primaryBar: '#4A8665',

  danger: '#F58A75',
  onDanger: '#2E0A03',
  dangerSoft: '#43201A',
  dangerInk: '#FFB9AA',
  dangerLine: '#965445',

  neutral: '#B4C3BA',
  onNeutral: '#111F19',

  accentSoft: '#3A3010',
  accentInk: '#FFD877',

  heat1: '#1A2C23',
  heat2: '#193E2C',
  heat3: '#1E5439',
  heat4: '#286F4B',
  heat5: '#52B981',
  heat6: '#9BE6BC',
};

const typeStyle = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

// No breakpoints here: with them, restyle subscribes every Box to the window. See `useLayout`.
export const lightTheme = createTheme({
  colors: lightColors,
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 },
  borderRadii: { none: 0, s: 4, m: 8, l: 12, round: 999 },
  textVariants: {
    defaults: { ...typeStyle(FONTS.regular, 17, 23), color: 'ink' },
    body: {},
    strong: typeStyle(FONTS.strong, 17, 22),
    small: { ...typeStyle(FONTS.regular, 15, 19), color: 'muted' },
    smallStrong: typeStyle(FONTS.strong, 15, 19),
    caption: typeStyle(FONTS.regular, 13, 15),
    tight: typeStyle(FONTS.display, 17, 18),
    label: {
      ...typeStyle(FONTS.strong, 13, 16),
      color: 'muted',
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
    heading: typeStyle(FONTS.display, 22, 27),
    title: typeStyle(FONTS.display, 28, 34),
    display: typeStyle(FONTS.display, 44, 52),
  },
});

export type Theme = typeof lightTheme;
export type Color = keyof Theme['colors'];

export const darkTheme: Theme = { ...lightTheme, colors: darkColors };

export const useTheme = () => useRestyleTheme<Theme>();
export const useScheme = () => (useTheme() === darkTheme ? 'dark' : 'light');

/** A tinted ground with the ink that reads on it. */
export const TONES = {
  neutral: { ground: 'sunken', ink: 'muted' },
  good: { ground: 'primarySoft', ink: 'primaryInk' },
  warning: { ground: 'accentSoft', ink: 'accentInk' },
  bad: { ground: 'dangerSoft', ink: 'dangerInk' },
  live: { ground: 'accent', ink: 'onAccent' },
} as const satisfies Record<string, { ground: Color; ink: Color }>;
export type Tone = keyof typeof TONES;
