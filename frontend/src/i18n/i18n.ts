import { createInstance } from 'i18next';

import account from './fr/account.json';
import agency from './fr/agency.json';
import assistant from './fr/assistant.json';
import benefits from './fr/benefits.json';
import claims from './fr/claims.json';
import common from './fr/common.json';
import followUp from './fr/followUp.json';
import forms from './fr/forms.json';
import home from './fr/home.json';
import lock from './fr/lock.json';
import profile from './fr/profile.json';
import sheets from './fr/sheets.json';
import summary from './fr/summary.json';
import tracker from './fr/tracker.json';

const namespaces = {
  account,
  agency,
  assistant,
  benefits,
  claims,
  common,
  followUp,
  forms,
  home,
  lock,
  profile,
  sheets,
  summary,
  tracker,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

// Hermes lacks Intl.PluralRules, so English rules apply: a plural that can be 0 needs a _zero key.
i18n.init({
  lng: 'fr',
  defaultNS: 'common',
  resources: { fr: namespaces },
  initAsync: false,
  // React Native renders text, not markup; HTML documents escape their own values.
  interpolation: { escapeValue: false },
});
