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
  key_reused: [
    'This Idempotency-Key was already used for a different request.',
    'Esta Idempotency-Key já foi usada em outra requisição.',
  ],
  invalid_header: [
    'The {name} header must be 1 to {max} printable ASCII characters.',
    'O cabeçalho {name} deve ter de 1 a {max} caracteres ASCII visíveis.',
  ],
  malformed_request: ['This request could not be read.', 'Não foi possível ler esta requisição.'],
  invalid_json: ['The body is not valid JSON.', 'O corpo da requisição não é um JSON válido.'],
  unsupported_body: [
    'This route does not take a body of that Content-Type.',
    'Esta rota não aceita um corpo com esse Content-Type.',
  ],
  body_too_large: [
    'The request is larger than the limit of {max} bytes.',
    'A requisição passa do limite de {max} bytes.',
  ],
  body_too_complex: [
    'The body may nest {depth} levels deep and hold {values} values at most.',
    'O corpo pode ter no máximo {depth} níveis e {values} valores.',
  ],
  too_many_requests: [
    'Too many requests. Try again in {seconds} s.',
    'Requisições demais. Tente de novo em {seconds} s.',
  ],
  disk_full: [
    "The server's disk is full, so nothing was saved. Tell whoever runs the server.",
    'O disco do servidor está cheio e nada foi salvo. Avise quem cuida do servidor.',
  ],
  database_unavailable: [
    'The server cannot reach its database. Try again in a moment.',
    'O servidor está sem acesso ao banco de dados. Tente de novo em instantes.',
  ],
  server_fault: [
    'Something went wrong on the server. Try again.',
    'Algo deu errado no servidor. Tente de novo.',
  ],
} as const satisfies Messages;
