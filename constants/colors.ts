export const LIGHT_COLORS = {
  background: '#E4ECF7',
  surface: '#FBFDFF',
  surfaceMuted: '#EBF0F8',
  divider: '#C5D1E3',
  outline: '#6B7C96',
  text: '#1B2432',
  textMuted: '#535D6B',
  accent: '#1D54CF',
  accentContainer: '#CFE0FB',
  onAccent: '#FFFFFF',
  urge: '#8A5410',
  urgeContainer: '#FBEBD3',
  redFlag: '#B3335A',
  redFlagContainer: '#FCE3EA',
  success: '#0E7268',
  successContainer: '#D2F1EA',
  script: '#6446C4',
  scriptContainer: '#E8E2FB',
  error: '#B93232',
  errorContainer: '#FEE2E2',
  intensity: '#7C82D6',
  switchThumb: '#FFFFFF',
  backdrop: '#10182899',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1B1F33',
  surfaceMuted: '#111424',
  divider: '#353B57',
  outline: '#7C84A3',
  text: '#F2F4FA',
  textMuted: '#B0B5C6',
  accent: '#6AA8FF',
  accentContainer: '#1A2F55',
  onAccent: '#081226',
  urge: '#FFC56B',
  urgeContainer: '#3A2C14',
  redFlag: '#FF9DBA',
  redFlagContainer: '#3F1D2B',
  success: '#5FE0C6',
  successContainer: '#123734',
  script: '#BCA9FF',
  scriptContainer: '#2C2554',
  error: '#FF7A8C',
  errorContainer: '#2E1215',
  intensity: '#7C82D6',
  switchThumb: '#FFFFFF',
  backdrop: '#000000B8',
};

/** A color that has a matching `<tone>Container` background. */
export type Tone = 'accent' | 'urge' | 'redFlag' | 'success' | 'script' | 'error';

export const MEDAL_COLORS = { top: '#FFE3B3', bottom: '#FFC285', rim: '#E3A565', text: '#4A2A06' };

/** Each pair holds the color at 0 total days and at 90. */
export const SCENE_COLORS = {
  light: {
    skyTop: ['#B7C9F2', '#BFE2FF'],
    skyMiddle: ['#DBD5F5', '#E6F0FF'],
    horizon: ['#F9D2C4', '#FFF0CC'],
    waterTop: ['#D3D3F3', '#CDE6FB'],
    waterBottom: ['#98ACEA', '#8DC0F2'],
    farHill: ['#A6AFE3', '#A4C4E8'],
    nearHill: ['#7C8BD4', '#74A3DA'],
    glow: ['#FFBE96', '#FFD68A'],
    sun: ['#FFF3DF', '#FFFCEE'],
    hull: ['#33468F', '#2B4A96'],
  },
  dark: {
    skyTop: ['#0C1233', '#1A2E6B'],
    skyMiddle: ['#262763', '#3C4A96'],
    horizon: ['#6B3F72', '#8A5A80'],
    waterTop: ['#38336F', '#484C94'],
    waterBottom: ['#161A3C', '#1D2858'],
    farHill: ['#28265E', '#343878'],
    nearHill: ['#181B45', '#20285C'],
    glow: ['#F09A78', '#FFB877'],
    sun: ['#FFD4A0', '#FFE9BC'],
    hull: ['#0B0F2A', '#0E1538'],
  },
} as const;
