import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './locales/en/auth.json';
import circle from './locales/en/circle.json';
import common from './locales/en/common.json';
import diary from './locales/en/diary.json';
import guide from './locales/en/guide.json';
import meals from './locales/en/meals.json';
import paywall from './locales/en/paywall.json';
import settings from './locales/en/settings.json';
import weight from './locales/en/weight.json';

const translation = { auth, circle, common, diary, guide, meals, paywall, settings, weight };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
