import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';
import ja from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // React draws text as text, and a shop's name must not be read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
