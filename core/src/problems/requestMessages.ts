import type { Messages } from './messages';

export const requestMessages = {
  unauthenticated: ['Sign in to continue.', 'Entre para continuar.'],
  subscription_inactive: [
    'Access requires an active clinic subscription.',
    'O acesso exige uma assinatura ativa da clínica.',
  ],
  no_membership: ['Ask your admin for an invite', 'Peça um convite ao seu administrador'],
  admin_only: ['Only an admin can do this.', 'Só um administrador pode fazer isto.'],
  not_found: ['Not found.', 'Não encontrado.'],
  unknown_cursor: [
    'The server was restored from a backup. Sync from the start.',
    'O servidor foi restaurado de um backup. Sincronize desde o início.',
  ],
} as const satisfies Messages;
