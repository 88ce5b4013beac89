#!/usr/bin/env node
import { Command } from 'commander';

import manifest from '../../../package.json' with { type: 'json' };
import { messageOf } from '../startFaults';

import { addBackupCommands } from './backupCommands';
import { addClinicCommands } from './clinicCommands';
import { addServeCommand } from './serve';
import { addWhatsAppCommands } from './whatsappCommands';

const program = new Command('clinic-crm')
  .description(manifest.description)
  .version(manifest.version);

addServeCommand(program);
addBackupCommands(program);
addClinicCommands(program);
addWhatsAppCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`clinic-crm: ${messageOf(error)}`);
}
