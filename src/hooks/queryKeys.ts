/** The first element of every query key, so that a mutation can invalidate another resource. */
export const queryKeys = {
  centres: ['centres'],
  profile: ['profile'],
  home: ['home'],
  schedule: ['schedule'],
  calendarSubscription: ['calendarSubscription'],
  credits: ['credits'],
  students: ['students'],
  studentDetail: ['studentDetail'],
  relatives: ['relatives'],
  invitation: ['invitation'],
  deletion: ['deletion'],
  booking: ['booking'],
  billing: ['billing'],
  payment: ['payment'],
  progress: ['progress'],
  awards: ['awards'],
  connection: ['connection'],
  messages: ['messages'],
  announcements: ['announcements'],
  notificationSettings: ['notificationSettings'],
  pushPermission: ['pushPermission'],
} as const;

export type Resource = keyof typeof queryKeys;
