import { DarkTheme, DefaultTheme } from '@react-navigation/native';

const extend = (base, colors) => ({
  ...base,
  colors: {
    ...colors,
    notification: colors.danger,
    knob: '#FFFFFF',
    primarySoft: colors.surface,
    mutedSoft: colors.surface,
  },
});

/** Each tone (primary, success, danger, warning, muted) has a `…Soft` ground. */
export default {
  light: extend(DefaultTheme, {
    background: '#FFFFFF',
    card: '#FFFFFF',
    surface: '#EFF3F7',
    text: '#1B3247',
    muted: '#526678',
    border: '#D9E1E8',
    outline: '#74879A',
    primary: '#27506F',
    onPrimary: '#FFFFFF',
    success: '#17703F',
    successSoft: '#E3F3E9',
    danger: '#B42318',
    dangerSoft: '#FCEAE8',
    warning: '#7F5200',
    warningSoft: '#FDF2D9',
    scrim: 'rgba(11, 16, 20, 0.45)',
  }),
  dark: extend(DarkTheme, {
    background: '#0B1014',
    card: '#151D24',
    surface: '#1B252E',
    text: '#E8EEF3',
    muted: '#9DAEBD',
    border: '#2A3743',
    outline: '#6B7F91',
    primary: '#92BFE3',
    onPrimary: '#0B1014',
    success: '#6BD096',
    successSoft: '#12291D',
    danger: '#FF9188',
    dangerSoft: '#331715',
    warning: '#F0BE5C',
    warningSoft: '#2E2410',
    scrim: 'rgba(0, 0, 0, 0.65)',
  }),
};

/** The mark is the same in the light and in the dark. */
export const MARK_COLORS = {
  ground: '#27506F',
  prompt: '#FFFFFF',
  tick: '#6BD096',
};
