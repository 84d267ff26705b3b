import { DELETION_WITHDRAWAL_DAYS } from '../rules/deletion.js';
import type { Page } from './renderPage.js';

export const privacyPage: Page = {
  title: 'Privacy notice',
  paragraphs: [
    'Your leisure centre uses Lapwing to run your classes, and is responsible for your information. Lapwing shows no adverts, tracks nobody and sells nothing about you.',
  ],
  sections: [
    {
      heading: 'What is stored',
      text: 'Your name, email and phone number. Each student’s name, date of birth, bookings, attendance, progress and awards, and a medical note if you add one. Your messages and the photos in them. Your invoices and payments.',
    },
    {
      heading: 'Why',
      text: 'To provide the lessons that you book, keep students safe, take payment and tell you about changes.',
    },
    {
      heading: 'Who sees it',
      text: 'Your centre’s staff. Relatives whom you invite see the timetable, progress and awards of the students that you choose, and never medical notes, dates of birth, absence reasons, billing or messages.',
    },
    {
      heading: 'Cards',
      text: 'You enter your card on the payment provider’s own page. Lapwing keeps only a reference to it, its brand, its last four digits and its expiry date.',
    },
    {
      heading: 'On your phone',
      text: 'The app keeps a copy of your schedule, progress, awards and recent messages so that it works offline, and removes it when you sign out. The camera is used only to scan your centre’s code. A photo is sent only when you choose it, with its location removed.',
    },
    {
      heading: 'Calendar link and reminders',
      text: 'If you create a calendar link, anyone who has it can see your students’ first names, their lessons’ times, places, levels and instructors, and which lessons they will miss. The calendar service that you add it to keeps its own copy. You can replace the link or turn it off in Account, and it ends when you change your password or lose access. Lesson reminders are made on your phone and sent nowhere.',
    },
    {
      heading: 'Crash reports',
      text: 'When the app fails it can send a technical report to Google’s Firebase Crashlytics. Reports hold no names, messages or account details. You can turn them off in Account.',
    },
    {
      heading: 'Deleting your information',
      text: `Ask in the app, or with the link below. Your account is erased ${DELETION_WITHDRAWAL_DAYS} days later. Invoices and payments stay in the centre’s books, without your name.`,
    },
    {
      heading: 'Questions and your rights',
      text: 'To see, correct or object to the use of your information, contact your centre. Its phone number and email are under Help and about in the app.',
    },
  ],
};
