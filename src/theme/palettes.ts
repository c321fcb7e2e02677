export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export type Palette = {
  scheme: 'light' | 'dark';
  background: string;
  glow: { cool: string; warm: string };
  card: string;
  cardBorder: string;
  sheet: string;
  scrim: string;
  fieldBorder: string;
  separator: string;
  track: string;
  text: string;
  textSecondary: string;
  accentMark: string;
  accentText: string;
  primary: string;
  onPrimary: string;
  progressGradient: readonly [string, string];
  shadow: { soft: string; raised: string };
  tones: Record<Tone, { text: string; fill: string }>;
};

export const LIGHT_PALETTE: Palette = {
  scheme: 'light',
  background: '#E1E6EA',
  glow: { cool: '#C9D6F0', warm: '#FBDDD6' },
  card: '#FFFFFFAD',
  cardBorder: '#FFFFFFE6',
  sheet: '#F3F5F7',
  scrim: '#00000073',
  fieldBorder: '#7B828A',
  separator: '#11131638',
  track: '#0000001F',
  text: '#111316',
  textSecondary: '#4F565E',
  accentMark: '#E26D31',
  accentText: '#A03800',
  primary: '#111316',
  onPrimary: '#FFFFFF',
  progressGradient: ['#E23B29', '#EFA033'],
  shadow: { soft: '0 4px 14px #3C5A8C14', raised: '0 8px 20px #11131640' },
  tones: {
    success: { text: '#12603A', fill: '#D9F2E3' },
    warning: { text: '#7A4A00', fill: '#FCEBC8' },
    danger: { text: '#A3201B', fill: '#FBDFDC' },
    info: { text: '#1F3F94', fill: '#CBDAF8' },
    neutral: { text: '#454B52', fill: '#00000012' },
  },
};

export const DARK_PALETTE: Palette = {
  scheme: 'dark',
  background: '#141719',
  glow: { cool: '#22252B', warm: '#22252B' },
  card: '#212428',
  cardBorder: '#FFFFFF12',
  sheet: '#1B1E21',
  scrim: '#000000A8',
  fieldBorder: '#70757C',
  separator: '#ECF0F233',
  track: '#FFFFFF24',
  text: '#ECF0F2',
  textSecondary: '#A4A8AD',
  accentMark: '#F08445',
  accentText: '#FFA572',
  primary: '#ECF0F2',
  onPrimary: '#111316',
  progressGradient: ['#E23B29', '#EFA033'],
  shadow: { soft: '0 4px 14px #00000033', raised: '0 8px 20px #00000080' },
  tones: {
    success: { text: '#86DDAC', fill: '#173526' },
    warning: { text: '#F3C878', fill: '#3B2E12' },
    danger: { text: '#FFA59D', fill: '#43201E' },
    info: { text: '#AFC3FA', fill: '#212C4A' },
    neutral: { text: '#C3C7CB', fill: '#FFFFFF14' },
  },
};
