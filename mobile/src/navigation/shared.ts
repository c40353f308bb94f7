import { DefaultTheme } from '@react-navigation/native';
import { t } from '../locales/i18n.ts';
import { color, ink } from '../styles/tokens.ts';

export const containerOptions = {
  documentTitle: { formatter: () => t('appName') },
  theme: {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      primary: color.action,
      background: color.page,
      card: color.page,
      border: color.outline,
      text: ink.main,
    },
  },
};

/** Each screen draws its own header on the page. */
export const screenOptions = { headerShown: false };
