export const colors = {
  primary: '#1A1A2E',
  accent: '#FACC15',
  accentFill: '#FEF9C3',
  accentBar: '#EAB308',
  onAccentFill: '#854D0E',
  page: '#FDFDFD',
  surface: '#FFFFFF',
  border: '#DDDDDD',
  tint: '#F4F5F9',
  tintStrong: '#E9EBF2',
  tintDeep: '#D6D9E6',
  control: '#8B8FA3',
  text: '#222222',
  secondary: '#666666',
  onPrimary: '#FFFFFF',
  onPrimarySoft: '#D6D9E6',
  right: '#15803D',
  rightFill: '#F0FDF4',
  wrong: '#C13515',
  wrongFill: '#FEF2F2',
  scrim: 'rgba(19, 19, 34, 0.5)',
} as const;

export type Tone = keyof typeof colors;

export const primaryGradient = ['#26263F', colors.primary, '#131322'] as const;

export const verdictTones = { pass: 'right', fail: 'wrong', quit: 'secondary' } as const;
