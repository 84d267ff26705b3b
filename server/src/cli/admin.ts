import { Command } from 'commander';
import { addCentreCommands } from './commands/centreCommands.js';
import { addImportCommands } from './commands/importCommands.js';
import { addKeyCommands } from './commands/keyCommands.js';
import { formatError } from './formatError.js';

const program = new Command('admin')
  .usage('<command> [options]')
  .description('Operator commands for Lapwing. They connect to the database at DATABASE_URL.')
  .showHelpAfterError('Add --help for usage.');
addCentreCommands(program);
addKeyCommands(program);
addImportCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(formatError(error));
  process.exitCode = 1;
}
