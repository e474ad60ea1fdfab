import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '@/constants/theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.tabBar,
    text: colors.textPrimary,
    border: colors.separator,
    notification: colors.accent,
  },
};
