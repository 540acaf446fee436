export const COLORS = {
  light: {
    background: '#EFE6D5',
    surface: '#FFFDF8',
    surfaceMuted: '#F4ECDD',
    surfaceInset: '#E5DAC6',
    border: 'rgba(45, 31, 18, 0.1)',
    backdrop: 'rgba(20, 16, 13, 0.48)',
    text: '#1E1610',
    textSecondary: '#5A4C3E',
    primary: '#1E4F78',
    onPrimary: '#FFFFFF',
    primaryContainer: '#DFE9F2',
    exam: '#A6311A',
    onExam: '#FFFFFF',
    examContainer: '#F6DFD9',
    warning: '#875100',
    warningContainer: '#F6E7C9',
    success: '#156047',
    successContainer: '#DCEEE6',
    inverse: '#211711',
    onInverse: '#FDF8EE',
    onInverseSecondary: '#D8C7B0',
    countdownText: '#ECC97F',
  },
  dark: {
    background: '#14100D',
    surface: '#1F1A15',
    surfaceMuted: '#2C241C',
    surfaceInset: '#362D23',
    border: 'rgba(246, 239, 228, 0.09)',
    backdrop: 'rgba(0, 0, 0, 0.64)',
    text: '#F6EFE4',
    textSecondary: '#BCAC97',
    primary: '#8FC0EA',
    onPrimary: '#0B1B29',
    primaryContainer: '#172736',
    exam: '#F28E73',
    onExam: '#2A0F08',
    examContainer: '#361D17',
    warning: '#F2C46D',
    warningContainer: '#2F2512',
    success: '#64D1A8',
    successContainer: '#152D24',
    inverse: '#362B20',
    onInverse: '#FDF8EE',
    onInverseSecondary: '#DFD0BA',
    countdownText: '#F1CF87',
  },
};

export const SWATCHES = {
  rose: '#C2566E',
  orange: '#D9772B',
  yellow: '#D4A917',
  olive: '#869A2E',
  green: '#2F8F5B',
  teal: '#1F9490',
  sky: '#3FA3D4',
  blue: '#2F6FD0',
  indigo: '#5A5BC7',
  purple: '#8E55BF',
  pink: '#D665AE',
  slate: '#66788A',
};

/** Each value is the PostScript name, which iOS uses, and the file name in assets/fonts, which Android uses. */
export const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  serif: 'Newsreader-SemiBold',
};

/** Font size of a grid cell by `settings.textSize`. */
export const CELL_FONT_SIZES = { s: 10, m: 11, l: 13 };

export const SPACING = { screen: 20, card: 16, gap: 12 };
export const RADII = { cell: 7, button: 16, card: 20, sheet: 24, capsule: 999 };
export const MIN_TOUCH_SIZE = 44;
export const ICON_STROKE_WIDTH = 1.75;
