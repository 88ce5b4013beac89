import type { Strings } from './types';

export const syncStrings = {
  title: ['Sync', 'Sincronização'],
  phase_current: ['Up to date', 'Tudo em dia'],
  phase_syncing: ['Syncing', 'Sincronizando'],
  phase_offline: ['Offline', 'Sem conexão'],
  phase_failing: ['Not syncing', 'Sem sincronizar'],
  pending_one: ['{{count}} pending', '{{count}} pendente'],
  pending_other: ['{{count}} pending', '{{count}} pendentes'],
  toReview_one: ['{{count}} needs review', '{{count}} para revisar'],
  toReview_other: ['{{count}} need review', '{{count}} para revisar'],
  signOut: ['Sign out', 'Sair'],

  firstSync: ['Getting your clinic ready', 'Preparando sua clínica'],
  firstSyncHelp: [
    'The leads are being copied to this device, so that they work offline too.',
    'Os leads estão sendo copiados para este aparelho, para funcionarem também sem conexão.',
  ],
  firstSyncPaused: ['The first sync is paused', 'A primeira sincronização parou'],
  firstSyncPausedHelp: [
    'The server cannot be reached. Check your connection: it carries on from where it stopped.',
    'Não foi possível falar com o servidor. Confira a conexão: ela continua de onde parou.',
  ],
  loading_leads: ['Loading leads', 'Carregando leads'],
  loading_history: ['Loading history', 'Carregando o histórico'],
  storageHelp: [
    'This device could not store the latest changes. Free up some space and try again.',
    'Este aparelho não conseguiu guardar as últimas mudanças. Libere espaço e tente de novo.',
  ],
  otherTab: ['Open in another tab', 'Aberto em outra aba'],
  otherTabHelp: [
    'The app works in one tab at a time. Use the other tab, or close it to carry on here.',
    'O app funciona em uma aba por vez. Use a outra aba, ou feche-a para continuar aqui.',
  ],
  cannotOpen: ["This device's storage did not open", 'O armazenamento deste aparelho não abriu'],
  cannotOpenHelp: [
    'Check that there is free space. In a browser, use an https address and a window that is not private.',
    'Confira se há espaço livre. No navegador, use um endereço https e uma janela que não seja anônima.',
  ],
} as const satisfies Strings;
