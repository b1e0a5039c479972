// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import alerts from './en/alerts.json';
import ask from './en/ask.json';
import browse from './en/browse.json';
import chats from './en/chats.json';
import common from './en/common.json';
import compare from './en/compare.json';
import dashboard from './en/dashboard.json';
import documents from './en/documents.json';
import homes from './en/homes.json';
import journey from './en/journey.json';
import money from './en/money.json';
import notifications from './en/notifications.json';
import numberFields from './en/numberFields.json';
import onboarding from './en/onboarding.json';
import partner from './en/partner.json';
import professionals from './en/professionals.json';
import quiz from './en/quiz.json';
import schemes from './en/schemes.json';
import settings from './en/settings.json';
import signIn from './en/signIn.json';
import socialSignIn from './en/socialSignIn.json';
import starterTasks from './en/starterTasks.json';

const en = {
  alerts,
  ask,
  browse,
  chats,
  common,
  compare,
  dashboard,
  documents,
  homes,
  journey,
  money,
  notifications,
  numberFields,
  onboarding,
  partner,
  professionals,
  quiz,
  schemes,
  settings,
  signIn,
  socialSignIn,
  starterTasks,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Stated separators and no fallback language spare i18next some work on every lookup.
  keySeparator: '.',
  nsSeparator: ':',
  fallbackLng: false,
  // React Native renders text as text; the PDF pages escape their own values.
  interpolation: { escapeValue: false },
});
