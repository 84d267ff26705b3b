import { Argument, Command } from 'commander';
import { awardKind } from '../../src/models/tables/awards.js';
import { type ApiClient, createStaffClient } from '../createApiClient.js';
import {
  cancelSession,
  completeAssessment,
  grantAward,
  listFamilies,
  sendReply,
  tickSkill,
} from './actions.js';
import { listAnnouncements, publishAnnouncement, withdrawAnnouncement } from './announcements.js';

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

const program = new Command('npm run staff --')
  .description(
    'Act as a seeded centre, through the staff API of `npm run dev`. Part of a name is enough.',
  )
  .option('--centre <code>', "the centre's code", 'RIVERSIDE')
  .showHelpAfterError();

/** Commander calls the result with a command's arguments, then its options. */
function createAction<Args extends unknown[]>(
  action: (staff: ApiClient, ...args: Args) => Promise<string>,
) {
  return async (...args: Args) => {
    const staff = createStaffClient(apiUrl, program.opts<{ centre: string }>().centre);
    console.log(await action(staff, ...args));
  };
}

program
  .command('families')
  .description('list account holders and their students')
  .action(createAction(listFamilies));

program
  .command('award')
  .description('grant an award')
  .argument('<student>')
  .addArgument(
    new Argument('[kind]', 'what it is for').choices(awardKind.enumValues).default('effort'),
  )
  .argument('[note]', "the instructor's note", 'A brilliant lesson today!')
  .action(createAction(grantAward));

program
  .command('reply <holder> <message>')
  .description('send a message to an account holder, and mark theirs as read')
  .action(createAction(sendReply));

program
  .command('announce <title> <body>')
  .description('publish an announcement, by default to the whole centre')
  .option('--program <name>', 'only to this program')
  .option('--class <externalId>', 'only to this class, such as stage3Tuesday')
  .action(createAction(publishAnnouncement));

program
  .command('announcements')
  .description('list announcements')
  .action(createAction(listAnnouncements));

program
  .command('withdraw-announcement <title>')
  .description('withdraw an announcement')
  .action(createAction(withdrawAnnouncement));

program
  .command('cancel <student>')
  .description("cancel the student's next session, for everyone in it")
  .option('--date <YYYY-MM-DD>', 'cancel their session on this date instead')
  .option('--reason <text>', 'shown to members')
  .action(createAction(cancelSession));

program
  .command('tick <student> <skill>')
  .description("tick a skill of the student's current level")
  .action(createAction(tickSkill));

program
  .command('assess <student> <level>')
  .description("complete the student's open assessment at a level")
  .action(createAction(completeAssessment));

await program.parseAsync().catch((error: Error) => {
  const isRefused = (error.cause as NodeJS.ErrnoException | undefined)?.code === 'ECONNREFUSED';
  console.error(
    isRefused ? `No server answers at ${apiUrl}: run \`npm run dev\`, or set PORT.` : error.message,
  );
  process.exitCode = 1;
});
