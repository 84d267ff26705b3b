import { markPastAttendance, reportAbsence } from './attendance.js';
import { bookTerm } from './billing.js';
import type { Seeder } from './createSeeder.js';
import { addStudent, buildNewUser, readEmailedToken, registerHolder } from './members.js';
import { sendMemberMessage, sendReadReply, sendUnreadReply } from './messages.js';
import { completeLevel, grantSeenAward, grantUnseenAward, setLevel } from './progress.js';
import { ENROLMENT_DAYS_AGO, type Timetable } from './publishTimetable.js';

const MIA_AWARDS = [
  [190, 'effort', 'Face in the water for the very first time.'],
  [140, 'effort', 'Kicked all the way across without stopping.'],
  [98, 'perseverance', 'Mia was nervous about jumping in, and did it anyway.'],
  [63, 'effort', 'Lovely long legs in every glide today.'],
  [42, 'fun', 'The biggest splash of the whole lesson!'],
  [28, 'teamwork', 'Mia helped a new swimmer to feel at home.'],
] as const;

async function registerFamily(seeder: Seeder) {
  seeder.setClockDaysAgo(220);
  const holder = await registerHolder(seeder, 'Anna', 'Clarke');
  const medicalNote = 'Mild asthma. Her blue inhaler is in her swimming bag.';
  return {
    holder,
    mia: await addStudent(seeder, holder, { firstName: 'Mia', age: 9, medicalNote }),
    leo: await addStudent(seeder, holder, { firstName: 'Leo', age: 6 }),
    anna: await addStudent(seeder, holder, { firstName: 'Anna', age: 38 }),
  };
}

type Family = Awaited<ReturnType<typeof registerFamily>>;

async function recordProgress(seeder: Seeder, { getLevel }: Timetable, { mia, leo, anna }: Family) {
  seeder.setClockDaysAgo(150);
  await completeLevel(seeder, mia, getLevel('swimming', 'Stage 1'));
  seeder.setClockDaysAgo(70);
  await completeLevel(seeder, mia, getLevel('swimming', 'Stage 2'));
  await completeLevel(seeder, leo, getLevel('gymnastics', 'Badge 8'));
  seeder.setClockDaysAgo(7, '17:05');
  await setLevel(seeder, mia, getLevel('swimming', 'Stage 3'), 3);
  await setLevel(seeder, leo, getLevel('swimming', 'Stage 1'), 2);
  await setLevel(seeder, leo, getLevel('gymnastics', 'Badge 7'), 1);
  await setLevel(seeder, anna, getLevel('adultSwim', 'Improver'), 1);
}

async function bookClasses(seeder: Seeder, timetable: Timetable, { mia, leo, anna }: Family) {
  seeder.setClockDaysAgo(ENROLMENT_DAYS_AGO);
  await bookTerm(timetable, mia, 'stage3Tuesday');
  await bookTerm(timetable, leo, 'stage1Saturday');
  await bookTerm(timetable, leo, 'badge7Friday');
  await bookTerm(timetable, anna, 'improverThursday');
}

/** Leaves one credit expired, one used and two available, one of them from a cancellation. */
async function recordAbsences(seeder: Seeder, { getSession }: Timetable, family: Family) {
  const { holder, mia, leo } = family;
  await reportAbsence(seeder, leo, await getSession('stage1Saturday', -6), 'Chickenpox');

  const credit = await reportAbsence(
    seeder,
    leo,
    await getSession('badge7Friday', -1),
    'School trip',
  );
  seeder.setClockDaysAgo(1);
  const makeupSession = await getSession('badge7Wednesday', 0);
  await holder.api.post(`/credits/${credit.id}/makeup`, { sessionId: makeupSession.id });

  await reportAbsence(seeder, mia, await getSession('stage3Tuesday', 1), 'Birthday party');

  const cancelledSession = await getSession('improverThursday', 0);
  await seeder.staff.post(`/sessions/${cancelledSession.id}/cancel`, {
    reason: 'The Main Pool is closed for a gala.',
  });
}

async function grantAwards(seeder: Seeder, { mia, leo }: Family) {
  const awardedBy = 'Priya Nair';
  for (const [dayCount, kind, note] of MIA_AWARDS) {
    seeder.setClockDaysAgo(dayCount, '17:05');
    await grantSeenAward(seeder, mia, { kind, note, awardedBy });
  }
  await grantSeenAward(seeder, leo, {
    kind: 'fun',
    note: 'Leo’s bunny hops had the whole class giggling.',
    awardedBy: 'Jo Adeyemi',
  });
  seeder.setClockMinutesAgo(90);
  await grantUnseenAward(seeder, mia, {
    kind: 'perseverance',
    note: 'Mia kept trying her log roll until she got it, and then did three in a row!',
    awardedBy,
  });
}

async function exchangeMessages(seeder: Seeder, { holder }: Family) {
  seeder.setClockDaysAgo(9, '11:20');
  await sendMemberMessage(seeder, holder, 'Leo left a green towel by the pool. Has it turned up?');
  seeder.setClockDaysAgo(9, '11:42');
  await sendReadReply(seeder, holder, 'Reception', 'It has! It’s behind the desk for you.');
  seeder.setClockDaysAgo(1, '18:04');
  await sendMemberMessage(seeder, holder, 'Hi! Does Mia need her own goggles for Stage 3?');
  seeder.setClockMinutesAgo(315);
  await sendUnreadReply(
    seeder,
    holder,
    'Priya',
    'She does, yes. We have spares at reception if you forget them.',
  );
  seeder.setClockMinutesAgo(314);
  await sendUnreadReply(
    seeder,
    holder,
    'Priya',
    'She’s very close to finishing the stage, by the way!',
  );
}

/** Margaret accepts; David's invitation stays open. */
async function inviteRelatives(seeder: Seeder, { holder, mia, leo }: Family) {
  const { email, password, ...details } = buildNewUser('Margaret', 'Clarke');
  seeder.setClockDaysAgo(2);
  await holder.api.post('/relatives', { email, studentIds: [mia.id, leo.id] });
  const token = await readEmailedToken(seeder, email);
  await seeder.publicApi.post('/v1/invitations/accept', { token, password, details });
  seeder.setClockDaysAgo(1);
  await holder.api.post('/relatives', { email: 'david@example.com', studentIds: [leo.id] });
}

export async function seedClarkeFamily(seeder: Seeder, timetable: Timetable): Promise<void> {
  const family = await registerFamily(seeder);
  await recordProgress(seeder, timetable, family);
  await bookClasses(seeder, timetable, family);
  await recordAbsences(seeder, timetable, family);
  await markPastAttendance(seeder, family.holder);
  await inviteRelatives(seeder, family);
  await grantAwards(seeder, family);
  await exchangeMessages(seeder, family);
}
