import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const FONT = { regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' };

/** The alarm looks the same in both themes. */
export const ALARM_COLORS = { ground: '#C62828', ink: '#FFFFFF', buttonInk: '#8E0000' };

function familyOf(variant) {
  if (/^(display|headline|titleLarge)/.test(variant)) return FONT.bold;
  return /^(title|label)/.test(variant) ? FONT.medium : FONT.regular;
}

// Each weight is a family of its own, so `fontWeight` stays normal: Android would fake a bolder one.
const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(MD3LightTheme.fonts).map((variant) => [
      variant,
      { fontFamily: familyOf(variant), fontWeight: 'normal' },
    ]),
  ),
});

function paperTheme(base, { raised, ...colors }) {
  const levels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, raised]);
  const elevation = { level0: 'transparent', ...Object.fromEntries(levels) };
  return { ...base, fonts, roundness: 4, colors: { ...base.colors, ...colors, elevation } };
}

// `ok`, `warn` and `alert` colour the fatigue levels and every other good, doubtful or bad state.
export const THEMES = {
  light: paperTheme(MD3LightTheme, {
    primary: '#1976D2',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E3F2FD',
    onPrimaryContainer: '#0D47A1',
    secondaryContainer: '#D3E7FB',
    onSecondaryContainer: '#0D47A1',
    link: '#1565C0',
    background: '#FEFEFE',
    backgroundFade: '#F1F6FC',
    onBackground: '#1A1A1A',
    surface: '#FFFFFF',
    raised: '#FFFFFF',
    surfaceVariant: '#F3F6FA',
    onSurface: '#1A1A1A',
    onSurfaceVariant: '#54595F',
    outline: '#7A8088',
    outlineVariant: '#DADCE0',
    error: '#C62828',
    ok: '#2E7D32',
    okContainer: '#E8F5E8',
    onOkContainer: '#1B5E20',
    warn: '#D96A00',
    warnContainer: '#FFF0D9',
    onWarnContainer: '#7A3A00',
    alert: '#C62828',
    alertContainer: '#FFEBEE',
    onAlertContainer: '#9F1515',
  }),
  dark: paperTheme(MD3DarkTheme, {
    primary: '#90CAF9',
    onPrimary: '#08306B',
    primaryContainer: '#14345C',
    onPrimaryContainer: '#E3F2FD',
    secondaryContainer: '#1D4675',
    onSecondaryContainer: '#E3F2FD',
    link: '#90CAF9',
    background: '#121212',
    backgroundFade: '#131922',
    onBackground: '#E8E8E8',
    surface: '#1A1A1A',
    raised: '#272727',
    surfaceVariant: '#24272B',
    onSurface: '#E8E8E8',
    onSurfaceVariant: '#C4C4C4',
    outline: '#8A8F96',
    outlineVariant: '#404040',
    error: '#FF8A80',
    ok: '#81C784',
    okContainer: '#17361A',
    onOkContainer: '#D5F0D6',
    warn: '#FFB74D',
    warnContainer: '#422A08',
    onWarnContainer: '#FFE2B8',
    alert: '#FF6F66',
    alertContainer: '#521616',
    onAlertContainer: '#FFDAD6',
  }),
};
