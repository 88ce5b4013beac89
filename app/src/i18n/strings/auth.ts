import type { Strings } from './types';

export const authStrings = {
  signIn: ['Sign in', 'Entrar'],
  signOut: ['Sign out', 'Sair'],
  tagline: [
    'Follow every patient from the first message to after-care.',
    'Acompanhe cada paciente da primeira mensagem ao pós-atendimento.',
  ],
  server: ['Server address', 'Endereço do servidor'],
  serverExample: ['crm.example.com', 'crm.exemplo.com.br'],
  email: ['Email', 'E-mail'],
  password: ['Password', 'Senha'],
  newPassword: ['New password', 'Nova senha'],
  passwordHint: ['At least {{min}} characters.', 'Pelo menos {{min}} caracteres.'],
  forgotPassword: [
    'Forgot your password? Ask your admin for a reset link.',
    'Esqueceu a senha? Peça um link de redefinição ao seu administrador.',
  ],
  google: ['Continue with Google', 'Continuar com o Google'],
  apple: ['Continue with Apple', 'Continuar com a Apple'],
  continue: ['Continue', 'Continuar'],
  browser: ['Browser', 'Navegador'],

  haveInvite: ['I have an invite', 'Tenho um convite'],
  acceptInvite: ['Accept invite', 'Aceitar convite'],
  inviteLink: ['Invite link', 'Link do convite'],
  inviteLinkHint: [
    'Paste the link that your admin sent you.',
    'Cole o link que o seu administrador enviou.',
  ],
  inviteHasAccount: [
    'This email already has an account. Use its password to join.',
    'Este e-mail já tem uma conta. Use a senha dela para entrar.',
  ],
  join: ['Join the clinic', 'Entrar na clínica'],

  resetTitle: ['Reset password', 'Redefinir senha'],
  resetMessage: [
    'Your other devices will be signed out.',
    'Seus outros aparelhos serão desconectados.',
  ],
  resetSubmit: ['Save and sign in', 'Salvar e entrar'],

  setupTitle: ['Set up your clinic', 'Configure sua clínica'],
  setupMessage: [
    'You will be its admin, and can invite your team next.',
    'Você será o administrador e poderá convidar a equipe em seguida.',
  ],
  clinicName: ['Clinic name', 'Nome da clínica'],
  timeZone: ['Time zone', 'Fuso horário'],
  yourName: ['Your name', 'Seu nome'],
  haveAccount: ['I already have an account', 'Já tenho uma conta'],
  setupSubmit: ['Create clinic', 'Criar clínica'],

  linkTitle: ['Link your account', 'Vincule sua conta'],
  linkMessage: [
    'Confirm the email and password that you use here. Next time, one tap is enough.',
    'Confirme o e-mail e a senha que você usa aqui. Da próxima vez, basta um toque.',
  ],
  linkSubmit: ['Link and sign in', 'Vincular e entrar'],
  linkNoAccount: [
    'No account yet? Ask your admin for an invite, and start from its link.',
    'Ainda não tem conta? Peça um convite ao seu administrador e comece pelo link.',
  ],

  noMembership: ['Ask your admin for an invite', 'Peça um convite ao seu administrador'],
  noMembershipMessage: [
    'You are signed in, but not on any clinic’s team.',
    'Você entrou, mas não faz parte da equipe de nenhuma clínica.',
  ],
  stillNoMembership: ['You are not on a team yet.', 'Você ainda não está em uma equipe.'],
  blocked: ['Access blocked', 'Acesso bloqueado'],
  blockedMessage: [
    'Access requires an active clinic subscription. Your data and unsent changes are kept.',
    'O acesso exige uma assinatura ativa da clínica. Seus dados e as alterações não enviadas ficam guardados.',
  ],
  stillBlocked: ['The subscription is still inactive.', 'A assinatura continua inativa.'],
} as const satisfies Strings;
