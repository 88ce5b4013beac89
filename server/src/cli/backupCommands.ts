import { resolve } from 'node:path';

import type { Command } from 'commander';

import { backUp } from '../backups/backup';
import { copyToPostgres } from '../backups/copy';
import { restore } from '../backups/restore';
import { readSettings } from '../settings';

import { print } from './print';

async function restoreFrom(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const { knowsDepartures, lockedAdmins } = await restore(settings, resolve(file));
  // Run from the wrong folder, a restore succeeds into a database that no server uses.
  const target = settings.database.kind === 'file' ? settings.dataDir : 'PostgreSQL';
  print(`Restored ${file} into ${target}. Everyone has to sign in again.`);
  if (!knowsDepartures) {
    print('The team is as it was in the backup. Deactivate again anyone who has left since.');
  }
  for (const email of lockedAdmins) {
    print(
      `${email} is no longer an admin, but the backup has no other, so that account is locked.\n` +
        `Run "clinic-crm reset-password ${email}", and give the link to the present admin.`
    );
  }
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the whole database to a new file, even while serving')
    .argument('<file>')
    .action(async (file: string) => {
      const rows = await backUp(readSettings(process.env), resolve(file));
      print(`Wrote ${rows} rows to ${file}.`);
    });
  program
    .command('restore')
    .description('replace the database with a backup, losing every write made since')
    .argument('<file>')
    .action(restoreFrom);
  program
    .command('copy')
    .description('copy the database into an empty PostgreSQL database')
    .argument('<postgres-url>')
    .action(async (url: string) => {
      const rows = await copyToPostgres(readSettings(process.env), url);
      print(`Copied ${rows} rows. Set DATABASE_URL to that address and serve.`);
    });
}
