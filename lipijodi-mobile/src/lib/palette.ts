// Gold is the script you read and blue is the script you learn, on every screen.
const light = {
  background: '#F4F8FF',
  card: '#FFFFFF',
  segment: '#FFFFFF',
  line: '#DCE6FB',
  ink: '#102033',
  muted: '#52627A',
  scrim: '#050C18',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#FFC700',
  onAccent: '#102033',
  target: '#1D4ED8',
  targetFill: '#E6EEFF',
  known: '#7A4B00',
  knownFill: '#FFF3CC',
  success: '#15703A',
  successFill: '#DCF7E5',
  danger: '#B42323',
  dangerFill: '#FDE6E6',
  notStarted: '#E9EEF7',
  learning: '#FFE28A',
  young: '#A9C6FF',
  mastered: '#1D4ED8',
  onMastered: '#FFFFFF',
};

export type ColorToken = keyof typeof light;
export type Colors = Record<ColorToken, string>;

const dark: Colors = {
  ...light,
  background: '#0A1628',
  card: '#132340',
  segment: '#0A1628',
  line: '#22385F',
  ink: '#E8EEFF',
  muted: '#9FB0C9',
  target: '#8DBBFF',
  targetFill: '#18305C',
  known: '#FFD54D',
  knownFill: '#38321A',
  success: '#6EE7A0',
  successFill: '#123B2A',
  danger: '#FF9C9C',
  dangerFill: '#46202A',
  notStarted: '#1C2E4F',
  learning: '#6B5510',
  young: '#2A54A8',
  mastered: '#8DBBFF',
  onMastered: '#0A1628',
};

/** The one source of colour: Tailwind's classes, SVG fills and icons all read it. */
export const PALETTE: Record<'light' | 'dark', Colors> = { light, dark };
