export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const defineTextStyle = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: fontFamilies[weight],
});

const sharedTokens = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { sm: 8, md: 12, lg: 16, tabBar: 20, xl: 24, pill: 999 },
  sizes: { touchTarget: 44, button: 52, field: 48, chip: 36 },
  opacity: { pressed: 0.7, disabled: 0.45 },
  typography: {
    display: defineTextStyle(40, 48, 'bold'),
    title: defineTextStyle(24, 30, 'bold'),
    heading: defineTextStyle(18, 24, 'bold'),
    rowTitle: defineTextStyle(16, 22, 'semiBold'),
    body: defineTextStyle(16, 22, 'regular'),
    label: defineTextStyle(14, 20, 'semiBold'),
    bodySmall: defineTextStyle(14, 20, 'regular'),
    caption: defineTextStyle(12, 16, 'regular'),
  },
  shadows: {
    card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.1)' },
    floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)' },
  },
};

const sharedColors = {
  star: '#FFB300',
  userLocation: '#1A73E8',
  onPrimary: '#FFFFFF',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.2)',
  onPrimaryPattern: 'rgba(255, 255, 255, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  mediaBackground: '#000000',
  transparent: 'transparent',
};

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: {
    ...sharedColors,
    primary: '#C41E3A',
    primaryText: '#C41E3A',
    primaryContainer: '#FBE9EC',
    background: '#F8F9FA',
    surface: '#FFFFFF',
    surfaceVariant: '#EDEDEF',
    surfaceRaised: '#FFFFFF',
    border: '#E6E6E8',
    outline: '#8E8E93',
    textPrimary: '#1A1A1A',
    textSecondary: '#666666',
    success: '#0B7A3B',
    successContainer: '#E1F6E9',
    warning: '#8A5200',
    warningContainer: '#FFF0D4',
    info: '#14599E',
    infoContainer: '#E2EFFC',
  },
};

export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: {
    ...sharedColors,
    primary: '#A11228',
    primaryText: '#FF8A9B',
    primaryContainer: '#43222A',
    background: '#1A1A1A',
    surface: '#2A2A2A',
    surfaceVariant: '#3A3A3A',
    surfaceRaised: '#5E5E5E',
    border: '#404040',
    outline: '#808080',
    textPrimary: '#FFFFFF',
    textSecondary: '#B0B0B0',
    success: '#6FE0A0',
    successContainer: '#173B27',
    warning: '#FFC46B',
    warningContainer: '#453212',
    info: '#8CC4FF',
    infoContainer: '#18324D',
  },
};

/** The colour names of a tinted element: a badge, an icon tile or a notice. */
export const tones = {
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
};
