import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { parseSettings } from '../../config/config.js';
import { AppError } from '../../models/AppError.js';
import { newCentreSchema } from '../../models/schemas/centres.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import { createCentre } from '../../services/centres/createCentre.js';
import { listCentres } from '../../services/centres/listCentres.js';
import {
  CENTRE_OPTION,
  resolveArgumentPath,
  runWithCentre,
  runWithDatabase,
} from '../commandContext.js';

function runCreateCentre(options: object) {
  const newCentre = parseInput(newCentreSchema, options, 'options');
  return runWithDatabase(async (context) => {
    const owner = (await listCentres(context)).find(({ code }) => code === newCentre.code);
    if (owner) {
      throw new AppError('invalid_input', `The code ${owner.code} belongs to ${owner.name}`);
    }
    const { name, code } = await createCentre(context, newCentre);
    console.log(`Created ${name} with the code ${code}.`);
  });
}

function runListCentres() {
  return runWithDatabase(async (context) => {
    const centres = await listCentres(context);
    if (centres.length === 0) {
      console.log('No centres. Add one with create-centre.');
    } else {
      console.table(centres, ['code', 'name', 'town', 'timezone', 'currency']);
    }
  });
}

function runWritePoster(options: { centre: string; output?: string }) {
  const { PUBLIC_URL } = parseSettings(process.env, ['PUBLIC_URL']);
  return runWithCentre(options.centre, async (_context, centre) => {
    // Imported here, so that the other commands start without loading pdfkit.
    const { renderPoster } = await import('../../pdf/renderPoster.js');
    const url = `${PUBLIC_URL}/c/${centre.code}`;
    const outputPath = resolveArgumentPath(options.output ?? `${centre.code}-poster.pdf`);
    await writeFile(outputPath, await renderPoster(centre, url));
    console.log(`Wrote ${outputPath}. Its QR code holds ${url}`);
  });
}

const toUpperCase = (value: string) => value.toUpperCase();

export function addCentreCommands(program: Command): void {
  program
    .command('create-centre')
    .description('create a centre')
    .requiredOption(
      '--code <code>',
      '3 to 32 letters, digits or dashes, used in its QR code',
      toUpperCase,
    )
    .requiredOption('--name <name>', 'the name that members search for')
    .requiredOption('--town <town>', 'shown in search results')
    .requiredOption('--phone <number>', "reception's phone number")
    .requiredOption('--email <address>', "reception's email address")
    .requiredOption('--timezone <name>', 'IANA name, such as Europe/London')
    .requiredOption('--currency <code>', 'ISO 4217 code, such as GBP', toUpperCase)
    .option('--makeup-window-days <days>', 'lifetime of a make-up credit', Number, 30)
    .option('--absence-cutoff-hours <hours>', 'notice that earns a make-up credit', Number, 24)
    .action(runCreateCentre);

  program.command('list-centres').description('list every centre').action(runListCentres);

  program
    .command('write-poster')
    .description("write a centre's QR poster as an A4 PDF (needs PUBLIC_URL)")
    .requiredOption(...CENTRE_OPTION)
    .option('--output <file>', 'the file to write (default: <CODE>-poster.pdf)')
    .action(runWritePoster);
}
