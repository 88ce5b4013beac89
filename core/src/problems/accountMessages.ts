import type { Messages } from './messages';

export const accountMessages = {
  email_invalid: ['This is not a valid email address.', 'Este endereço de e-mail não é válido.'],
  password_too_short: ['Use at least {min} characters.', 'Use pelo menos {min} caracteres.'],
  wrong_credentials: ['The email or password is wrong.', 'O e-mail ou a senha estão incorretos.'],
  wrong_password: ['This is not your current password.', 'Esta não é a sua senha atual.'],
  too_many_sign_ins: [
    'Too many wrong passwords. Try again in {minutes} min.',
    'Muitas senhas incorretas. Tente de novo em {minutes} min.',
  ],
  email_taken: ['This email already has an account.', 'Este e-mail já tem uma conta.'],
  no_such_account: ['No account has this email.', 'Nenhuma conta tem este e-mail.'],
  already_member: ['This person is already on the team.', 'Esta pessoa já faz parte da equipe.'],
  link_invalid: [
    'This link has expired or was already used. Check that it is complete, or ask for a new one.',
    'Este link expirou ou já foi usado. Confira se está completo ou peça um novo.',
  ],
  account_password_needed: [
    "This email already has an account. Type that account's password.",
    'Este e-mail já tem uma conta. Digite a senha dessa conta.',
  ],
  account_elsewhere: [
    'This account belongs to another clinic.',
    'Esta conta pertence a outra clínica.',
  ],
  invite_for_other: ['This invite is for another email.', 'Este convite é para outro e-mail.'],
  account_gone: [
    'This person no longer has an account here. Send a new invite.',
    'Esta pessoa não tem mais conta aqui. Envie um novo convite.',
  ],
  member_deactivated: ['Reactivate this member first.', 'Reative este membro primeiro.'],
  last_admin: [
    'A clinic needs an active admin. Make someone else an admin first.',
    'A clínica precisa de um administrador ativo. Antes, torne outra pessoa administradora.',
  ],
  exam_name_taken: [
    'The catalog already has an exam with this name.',
    'O catálogo já tem um exame com este nome.',
  ],
  loss_reasons_empty: ['Keep at least one loss reason.', 'Mantenha ao menos um motivo de perda.'],
  loss_reason_repeated: ['This reason is already on the list.', 'Este motivo já está na lista.'],
  loss_reason_gone: [
    'Another admin has just renamed or removed this reason.',
    'Outro administrador acabou de renomear ou remover este motivo.',
  ],
  time_zone_unknown: [
    'Use a time zone name, such as America/Sao_Paulo.',
    'Use o nome de um fuso horário, como America/Sao_Paulo.',
  ],
  social_failed: [
    'Signing in with this provider did not work. Try again.',
    'Não foi possível entrar com este provedor. Tente de novo.',
  ],
  identity_unlinked: [
    'Confirm your email and password once, or use an invite.',
    'Confirme seu e-mail e sua senha uma vez, ou use um convite.',
  ],
} as const satisfies Messages;
