import type { Command } from 'commander';
import { z } from 'zod';
import { idSchema, nameSchema } from '../../models/schemas/common.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import { issueStaffKey } from '../../services/centres/issueStaffKey.js';
import { listStaffKeys, revokeStaffKey } from '../../services/centres/staffKeys.js';
import { CENTRE_OPTION, runWithCentre } from '../commandContext.js';

function runIssueKey(options: { centre: string }) {
  const { label } = parseInput(z.object({ label: nameSchema }), options, 'options');
  return runWithCentre(options.centre, async (context, centre) => {
    const { id, key } = await issueStaffKey(context, centre.id, label);
    // Only the key goes to standard output, so that a script can capture it.
    console.error(`Issued key ${id} for ${centre.name}. Store it now: it cannot be shown again.`);
    console.log(key);
  });
}

function runListKeys(options: { centre: string }) {
  return runWithCentre(options.centre, async (context, centre) => {
    const keys = await listStaffKeys(context, centre.id);
    if (keys.length === 0) {
      console.log(`${centre.name} has no keys. Add one with issue-key.`);
    } else {
      console.table(keys);
    }
  });
}

function runRevokeKey(options: { centre: string }) {
  const { id } = parseInput(z.object({ id: idSchema }), options, 'options');
  return runWithCentre(options.centre, async (context, centre) => {
    await revokeStaffKey(context, centre.id, id);
    console.log(`Revoked key ${id}.`);
  });
}

export function addKeyCommands(program: Command): void {
  program
    .command('issue-key')
    .description('issue a staff API key for one centre, and print it once')
    .requiredOption(...CENTRE_OPTION)
    .requiredOption('--label <text>', 'the system or person that uses the key')
    .action(runIssueKey);

  program
    .command('list-keys')
    .description("list a centre's staff API keys, without their secrets")
    .requiredOption(...CENTRE_OPTION)
    .action(runListKeys);

  program
    .command('revoke-key')
    .description('revoke a staff API key at once')
    .requiredOption(...CENTRE_OPTION)
    .requiredOption('--id <id>', "the key's id, from list-keys")
    .action(runRevokeKey);
}
