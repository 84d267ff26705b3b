import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import absences from './en/absences.json';
import account from './en/account.json';
import announcements from './en/announcements.json';
import auth from './en/auth.json';
import away from './en/away.json';
import billing from './en/billing.json';
import booking from './en/booking.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import connect from './en/connect.json';
import deletion from './en/deletion.json';
import documents from './en/documents.json';
import errors from './en/errors.json';
import help from './en/help.json';
import home from './en/home.json';
import invitation from './en/invitation.json';
import messages from './en/messages.json';
import moves from './en/moves.json';
import notifications from './en/notifications.json';
import progress from './en/progress.json';
import relatives from './en/relatives.json';
import schedule from './en/schedule.json';
import students from './en/students.json';
import waitingLists from './en/waitingLists.json';

const en = {
  absences,
  account,
  announcements,
  auth,
  away,
  billing,
  booking,
  calendar,
  common,
  connect,
  deletion,
  documents,
  errors,
  help,
  home,
  invitation,
  messages,
  moves,
  notifications,
  progress,
  relatives,
  schedule,
  students,
  waitingLists,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
