import { resolve } from 'node:path';

import type { Command } from 'commander';

import { backUp } from '../backups/backup';
import { copyToPostgres } from '../backups/copy';
import { restore } from '../backups/restore';
import { readSettings } from '../settings';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the whole database to a new file, even while serving')
    .argument('<file>')
    .action(async (file: string) => {
      const rows = await backUp(readSettings(process.env), resolve(file));
      process.stdout.write(`Wrote ${rows} rows to ${file}.\n`);
    });
  program
    .command('restore')
    .description('replace the database with a backup, losing every write made since')
    .argument('<file>')
    .action(async (file: string) => {
      await restore(readSettings(process.env), resolve(file));
      process.stdout.write(`Restored ${file}. Everyone has to sign in again.\n`);
    });
  program
    .command('copy')
    .description('copy the database into an empty PostgreSQL database')
    .argument('<postgres-url>')
    .action(async (url: string) => {
      const rows = await copyToPostgres(readSettings(process.env), url);
      process.stdout.write(`Copied ${rows} rows. Set DATABASE_URL to that address and serve.\n`);
    });
}
