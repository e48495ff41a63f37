export const colors = {
  indigo: '#210F47',
  mauve: '#8B6FB8',
  lavender: '#E6E0E9',
  white: '#FFFFFF',
  mist: '#F5F5F5',
  stone: '#F0EDED',
  line: '#E5E7EB',
  /** Translucent, so that it shows on stone as it does on white. */
  rule: 'rgba(33, 15, 71, 0.1)',
  ink: '#333333',
  grey: '#646464',
  /** For inactive controls only: it is too pale for text that must be read. */
  inactive: '#9CA3AF',
  green: '#147337',
  red: '#BF2828',
  amber: '#9D4E00',
  orange: '#FF9F3F',
  greenWash: '#E7F5EC',
  redWash: '#FCECEC',
  amberWash: '#FFF3E5',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const fonts = {
  400: 'Poppins_400Regular',
  500: 'Poppins_500Medium',
  600: 'Poppins_600SemiBold',
  700: 'Poppins_700Bold',
};

const face = (fontSize, weight, color) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.45),
  fontFamily: fonts[weight],
  color: colors[color],
});

export const type = {
  display: face(30, 700, 'indigo'),
  title: face(20, 700, 'indigo'),
  heading: face(16, 700, 'indigo'),
  strong: face(14, 600, 'ink'),
  body: face(14, 400, 'ink'),
  label: face(12, 500, 'indigo'),
  caption: face(12, 400, 'grey'),
  fine: face(11, 400, 'grey'),
};

export const space = { gutter: 16, gap: 12, target: 44 };

export const shadows = {
  row: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.05)' },
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)' },
};

/** A text colour with a ground that it reads well on, by meaning. */
export const tones = {
  neutral: { text: 'indigo', ground: colors.lavender },
  strong: { text: 'white', ground: colors.indigo },
  quiet: { text: 'grey', ground: colors.mist },
  good: { text: 'green', ground: colors.greenWash },
  warning: { text: 'amber', ground: colors.amberWash },
  bad: { text: 'red', ground: colors.redWash },
};

/** On a wide window the app is a centred column of a phone's width. */
export const phoneColumn = { flex: 1, width: '100%', maxWidth: 480, alignSelf: 'center' };
