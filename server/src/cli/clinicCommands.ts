import { isIPv6 } from 'node:net';

import type { SingleUseLink } from '@clinic-crm/core/accounts';
import { LANGUAGES, SUBSCRIPTION_STATUSES, type Clinic } from '@clinic-crm/core/model';
import type { ErrorAnswer } from '@clinic-crm/core/sync';
import { Argument, Option, type Command } from 'commander';

import { newToken } from '../accounts/sessions';
import { readSettings } from '../settings';

import { print } from './print';

interface CallOptions {
  server?: string;
  language?: string;
}

interface NewClinicOptions extends CallOptions {
  name: string;
  timeZone?: string;
  adminName: string;
  adminEmail: string;
}

const TIMEOUT_MS = 15_000;

/** Goes through the running server, which alone can disconnect devices and reach a memory database. */
async function callOperator<Answer>(
  { server, language = 'en' }: CallOptions,
  method: string,
  path: string,
  body?: object
): Promise<Answer> {
  const { host, port, operatorToken } = readSettings(process.env);
  const address = server ?? `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const response = await fetch(`${address.replace(/\/$/, '')}/operator${path}`, {
    method,
    headers: {
      authorization: `Bearer ${operatorToken}`,
      'accept-language': language,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new Error(`No server answers at ${address}. Start it, or name it with --server.`);
  });
  if (response.ok) return (await response.json()) as Answer;
  throw new Error(await describeRefusal(response));
}

async function describeRefusal(response: Response): Promise<string> {
  if (response.status === 401) {
    return "The server refused the operator token. Use the server's DATA_DIR or OPERATOR_TOKEN.";
  }
  const { error } = (await response.json().catch(() => ({}))) as Partial<ErrorAnswer>;
  if (!error) return `The server answered ${response.status}.`;
  const fields = Object.entries(error.fields ?? {}).map(([name, text]) => `  ${name}: ${text}`);
  return [error.message, ...fields].join('\n');
}

const printClinic = ({ id, subscriptionStatus, name }: Clinic) =>
  print(`${id}\t${subscriptionStatus}\t${name}`);

async function printResetLink(email: string, options: CallOptions): Promise<void> {
  const link = await callOperator<SingleUseLink>(options, 'POST', '/password-resets', { email });
  print(`This link sets the password of ${email}, once, until ${link.expiresAt}:\n${link.url}`);
}

/** The admin chooses the password, so none passes through the shell's history. */
async function createClinic(options: NewClinicOptions): Promise<void> {
  const { name, timeZone, adminName, adminEmail } = options;
  const admin = { name: adminName, email: adminEmail, password: newToken() };
  const body = { name, timeZone, admin };
  printClinic((await callOperator<{ clinic: Clinic }>(options, 'POST', '/clinics', body)).clinic);
  await printResetLink(adminEmail, options);
}

async function listClinics(options: CallOptions): Promise<void> {
  const { clinics } = await callOperator<{ clinics: Clinic[] }>(options, 'GET', '/clinics');
  clinics.forEach(printClinic);
}

async function setSubscription(id: string, subscriptionStatus: string, options: CallOptions) {
  const path = `/clinics/${encodeURIComponent(id)}`;
  const body = { subscriptionStatus };
  printClinic((await callOperator<{ clinic: Clinic }>(options, 'PATCH', path, body)).clinic);
}

export function addClinicCommands(program: Command): void {
  const command = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .option('--server <url>', 'the running server (default: from HOST and PORT)');

  command('create-clinic', "create a clinic, and print a link that sets its admin's password")
    .requiredOption('--name <name>', "the clinic's name")
    .requiredOption('--admin-name <name>', "its admin's name")
    .requiredOption('--admin-email <email>', "its admin's email")
    .option('--time-zone <zone>', 'an IANA name (default: America/Sao_Paulo)')
    .addOption(new Option('--language <code>', 'of the default loss reasons').choices(LANGUAGES))
    .action(createClinic);
  command('list-clinics', 'print the id, subscription and name of each clinic').action(listClinics);
  command('set-subscription', "switch a clinic's access on or off")
    .argument('<clinic-id>')
    .addArgument(new Argument('<status>').choices(SUBSCRIPTION_STATUSES))
    .action(setSubscription);
  command('reset-password', "print a link that sets an account's password")
    .argument('<email>')
    .action(printResetLink);
}
