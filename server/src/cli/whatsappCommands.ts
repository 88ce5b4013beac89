import { digitsOf, readPhone } from '@clinic-crm/core/phones';
import { describeProblem } from '@clinic-crm/core/problems';
import { Option, type Command } from 'commander';

import { postSigned, textDelivery } from '../whatsapp/testDelivery';

import { print } from './print';

interface TestMessageOptions {
  secret: string;
  from: string;
  name: string;
  text: string;
}

async function sendTestMessage(url: string, { secret, from, name, text }: TestMessageOptions) {
  const { phone, problem } = readPhone(from);
  if (problem) throw new Error(`--from: ${describeProblem({ code: problem }, 'en')}`);
  const delivery = textDelivery([{ from: digitsOf(phone), name, text }]);
  const response = await postSigned(url, secret, delivery).catch(() => {
    throw new Error(`No server answered at ${url}. Copy the address from Settings › Integrations.`);
  });
  if (!response.ok)
    throw new Error(`The server answered ${response.status}: ${await response.text()}`);
  print(`Delivered a message from ${phone}.`);
}

export function addWhatsAppCommands(program: Command): void {
  program
    .command('whatsapp-test')
    .description("send a signed test message to a clinic's WhatsApp webhook")
    .argument('<url>', 'the callback URL from Settings › Integrations')
    .addOption(
      new Option('--secret <secret>', "the clinic's app secret")
        .env('WHATSAPP_APP_SECRET')
        .makeOptionMandatory()
    )
    .option('--from <phone>', "the sender's phone", '+55 11 90000-0001')
    .option('--name <name>', "the sender's profile name", 'WhatsApp Test')
    .option('--text <text>', 'the message', 'Olá! Gostaria de agendar um exame.')
    .action(sendTestMessage);
}
