import type { Strings } from './types';

export const whatsappStrings = {
  title: ['Integrations', 'Integrações'],
  offline: ['These settings need a connection.', 'Estas configurações precisam de conexão.'],
  notLinked: ['Not linked', 'Não vinculado'],
  notLinkedMessage: [
    "Link the clinic's WhatsApp Business number, and each new contact becomes a lead.",
    'Vincule o número do WhatsApp Business da clínica, e cada novo contato vira um lead.',
  ],
  waiting: ['Waiting', 'Aguardando'],
  waitingMessage: [
    '{{number}} has received no message yet. Finish the steps below.',
    '{{number}} ainda não recebeu mensagens. Conclua os passos abaixo.',
  ],
  receiving: ['Linked', 'Vinculado'],
  receivingMessage: [
    '{{number}} · last message received {{when}}',
    '{{number}} · última mensagem recebida em {{when}}',
  ],

  appStep: ['1. Enter your Meta app', '1. Informe o seu app da Meta'],
  appStepMessage: [
    "At developers.facebook.com, create an app with WhatsApp and add the clinic's number. The app secret is under App settings › Basic.",
    'Em developers.facebook.com, crie um app com WhatsApp e adicione o número da clínica. A chave secreta fica em Configurações do app › Básico.',
  ],
  number: ['WhatsApp number', 'Número do WhatsApp'],
  appSecret: ['App secret', 'Chave secreta do app'],
  link: ['Link number', 'Vincular número'],
  change: ['Change number or secret', 'Alterar número ou chave'],
  saved: ['Number linked', 'Número vinculado'],

  webhookStep: ['2. Give Meta the webhook', '2. Informe o webhook à Meta'],
  webhookStepMessage: [
    'Paste these under WhatsApp › Configuration, then subscribe to "messages". To log replies sent from the WhatsApp Business app, also subscribe to "smb_message_echoes".',
    'Cole estes dados em WhatsApp › Configuração e assine "messages". Para registrar as respostas enviadas pelo app WhatsApp Business, assine também "smb_message_echoes".',
  ],
  webhookStepLocked: [
    'The address and the verify token appear here once the number is linked.',
    'O endereço e o token de verificação aparecem aqui depois de vincular o número.',
  ],
  address: ['Callback URL', 'URL de callback'],
  verifyToken: ['Verify token', 'Token de verificação'],
  copy: ['Copy {{what}}', 'Copiar {{what}}'],
  copied: ['Copied', 'Copiado'],
  needsHttps: [
    'Meta only calls public HTTPS addresses. Ask whoever runs the server to set PUBLIC_URL to one.',
    'A Meta só chama endereços HTTPS públicos. Peça a quem cuida do servidor para definir PUBLIC_URL com um.',
  ],

  testStep: ['3. Send a message', '3. Envie uma mensagem'],
  testStepMessage: [
    'Put the app in Live mode and write to the number from another phone. The lead appears in New.',
    'Coloque o app no modo Publicado e escreva para o número de outro celular. O lead aparece em Novo.',
  ],

  unlink: ['Unlink number', 'Desvincular número'],
  unlinkMessage: [
    'New messages will no longer become leads. The leads and history that you have stay.',
    'As novas mensagens deixarão de virar leads. Os leads e o histórico atuais continuam aqui.',
  ],
} as const satisfies Strings;
