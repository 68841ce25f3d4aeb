/** Sky (`hero`) and amber (`accent`) are fills only: as text they fail WCAG AA on light grounds. */
export const lightColors = {
  background: '#F4F9FD',
  surface: '#FFFFFF',
  surfaceTint: '#E6F2FC',
  textPrimary: '#003366',
  textSecondary: '#46627F',
  link: '#006699',
  controlBorder: '#64849D',
  progress: '#0080BA',
  hero: '#07A3E4',
  onHero: '#00264D',
  accent: '#FFBB00',
  accentPressed: '#E6A800',
  onAccent: '#003366',
  successSurface: '#E3F5EB',
  success: '#0F6E40',
  warningSurface: '#FFF4D1',
  warning: '#7A5200',
  dangerSurface: '#FDECEA',
  danger: '#B3261E',
  backdrop: '#06172B',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  background: '#06172B',
  surface: '#0E2743',
  surfaceTint: '#153657',
  textPrimary: '#EAF4FC',
  textSecondary: '#A9C2D8',
  link: '#5CC8F5',
  controlBorder: '#7396B3',
  progress: '#07A3E4',
  hero: '#075A85',
  onHero: '#FFFFFF',
  accent: '#FFBB00',
  accentPressed: '#E6A800',
  onAccent: '#003366',
  successSurface: '#0D3828',
  success: '#6FDBA0',
  warningSurface: '#3A2E08',
  warning: '#FFD466',
  dangerSurface: '#451B1B',
  danger: '#FFA399',
  backdrop: '#000000',
};

export type Tone = 'info' | 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_TOKENS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  info: { foreground: 'link', background: 'surfaceTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceTint' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
