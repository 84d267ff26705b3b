import { readFile, stat } from 'node:fs/promises';
import { SingleBar } from 'cli-progress';
import { type Command, Option } from 'commander';
import { parseSettings } from '../../config/config.js';
import { AppError } from '../../models/AppError.js';
import { DATE_ORDERS, type DateOrder } from '../../services/imports/dateCells.js';
import { importMembers, type MembersImportOptions } from '../../services/imports/importMembers.js';
import { importTimetable } from '../../services/imports/importTimetable.js';
import { MAX_ROW_COUNT } from '../../services/imports/readTable.js';
import { CENTRE_OPTION, resolveArgumentPath, runWithCentre } from '../commandContext.js';
import { formatReport, MAX_LISTED_COUNT } from '../formatReport.js';

const MAX_FILE_MEGABYTES = 10;

interface CommandOptions {
  centre: string;
  dryRun?: boolean;
  dateOrder?: DateOrder;
  encoding?: string;
  verbose?: boolean;
  overwrite?: boolean;
  invite?: boolean;
  reinviteExpired?: boolean;
}

async function readImportFile(path: string): Promise<Buffer> {
  const { size } = await stat(path);
  if (size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new AppError(
      'invalid_input',
      `${path} has ${size} bytes. The limit is ${MAX_FILE_MEGABYTES} MB: split the file`,
    );
  }
  return readFile(path);
}

function getInvitationOptions({
  invite,
  reinviteExpired,
}: CommandOptions): MembersImportOptions['invitations'] {
  const statuses = [
    ...(invite ? (['not_invited'] as const) : []),
    ...(reinviteExpired ? (['invitation_expired'] as const) : []),
  ];
  return statuses.length > 0
    ? { statuses, config: parseSettings(process.env, ['PUBLIC_URL']) }
    : undefined;
}

function createImportAction(importFile: typeof importMembers) {
  return async (path: string, options: CommandOptions) => {
    const invitations = getInvitationOptions(options);
    const content = await readImportFile(resolveArgumentPath(path));
    const progressBar = new SingleBar({
      format: '[{bar}] {value} of {total} {itemName}',
      noTTYOutput: true,
      notTTYSchedule: 5000,
    });

    await runWithCentre(options.centre, async (context, centre) => {
      const report = await importFile(context, centre, content, {
        isDryRun: options.dryRun,
        dateOrder: options.dateOrder,
        encoding: options.encoding,
        invitations,
        isOverwrite: options.overwrite,
        onProgress: (completedCount, totalCount, itemName) =>
          completedCount === 1
            ? progressBar.start(totalCount, 1, { itemName })
            : progressBar.update(completedCount),
      }).finally(() => progressBar.stop());
      console.error(`Read the file as ${report.encoding}. Pass --encoding if accents look wrong.`);
      console.log(formatReport(report, options));
      process.exitCode = report.errors.length > 0 ? 1 : 0;
    });
  };
}

function addImportCommand(parent: Command, name: string): Command {
  return parent
    .command(name)
    .argument(
      '<file>',
      `a CSV file like samples/${name}.csv, up to ${MAX_FILE_MEGABYTES} MB and ${MAX_ROW_COUNT} rows`,
    )
    .requiredOption(...CENTRE_OPTION)
    .option('--dry-run', 'report what would change, and change nothing')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 01/02/2027').choices(
        DATE_ORDERS,
      ),
    )
    .option('--encoding <name>', 'such as windows-1252 (default: detected)')
    .option(
      '--verbose',
      `list every change, warning and error, beyond the first ${MAX_LISTED_COUNT}`,
    );
}

export function addImportCommands(program: Command): void {
  const parent = program.command('import').description('import a timetable or members from CSV');

  addImportCommand(parent, 'timetable')
    .description('import programs, levels, terms and classes')
    .action(createImportAction(importTimetable));

  addImportCommand(parent, 'members')
    .description('import holders, students, levels, current classes and opening balances')
    .option('--overwrite', 'follow the file even where that undoes a later change')
    .option('--invite', 'email an invitation to holders who have had none (needs PUBLIC_URL)')
    .option('--reinvite-expired', 'email a new invitation to holders whose last one expired')
    .action(createImportAction(importMembers));
}
