import type { Strings } from './types';

export const settingsStrings = {
  clinic: ['Clinic', 'Clínica'],
  data: ['Data', 'Dados'],
  integrations: ['Integrations', 'Integrações'],
  import: ['Import', 'Importar'],
  export: ['Export', 'Exportar'],
  name: ['Name', 'Nome'],
  saved: ['Saved', 'Salvo'],
  rename: ['Rename {{name}}', 'Renomear {{name}}'],
  offline: [
    'You are offline. Changes here need a connection.',
    'Você está sem conexão. As alterações aqui precisam de internet.',
  ],

  profile: ['Profile', 'Perfil'],
  changePassword: ['Change password', 'Alterar senha'],
  currentPassword: ['Current password', 'Senha atual'],
  passwordChanged: ['Password changed', 'Senha alterada'],
  signOutHint: [
    'Unsent changes wait here for your next sign-in.',
    'As alterações não enviadas ficam guardadas até você entrar de novo.',
  ],
  deleteAccount: ['Delete my account', 'Excluir minha conta'],
  deleteAccountMessage: [
    'Your name, email and sign-in are removed for good, along with any unsent changes. The clinic keeps its leads and their history; your open leads go to an admin.',
    'Seu nome, e-mail e acesso são removidos para sempre, assim como as alterações não enviadas. A clínica mantém os leads e o histórico; seus leads em aberto passam para um administrador.',
  ],
  delete: ['Delete', 'Excluir'],

  appearance: ['Appearance', 'Aparência'],
  theme: ['Theme', 'Tema'],
  system: ['System', 'Sistema'],
  light: ['Light', 'Claro'],
  dark: ['Dark', 'Escuro'],
  appearanceHint: [
    'This applies to this device only. The language follows the device’s.',
    'Vale apenas para este aparelho. O idioma acompanha o do aparelho.',
  ],

  team: ['Team', 'Equipe'],
  members: ['Members', 'Membros'],
  invited: ['Invited', 'Convidados'],
  deactivated: ['Deactivated', 'Desativados'],
  localLinks: [
    'Invite and reset links open only on the server’s own computer. Ask whoever runs it to set PUBLIC_URL.',
    'Os links de convite e de senha só abrem no computador do servidor. Peça a quem cuida dele para definir PUBLIC_URL.',
  ],
  invite: ['Invite someone', 'Convidar alguém'],
  createInvite: ['Create invite link', 'Criar link de convite'],
  inviteReady: ['Invite ready', 'Convite pronto'],
  revokeInvite: ['Cancel the invite to {{name}}', 'Cancelar o convite de {{name}}'],
  role: ['Role', 'Função'],
  roleHint: [
    'Staff work on all the clinic’s leads. Admins also manage the team, catalogs and data.',
    'Atendentes cuidam de todos os leads. Administradores também gerenciam a equipe, os catálogos e os dados.',
  ],
  sendLink: [
    'Send this link to {{email}}. It works once, until {{expiry}}, and is shown only now.',
    'Envie este link para {{email}}. Ele vale uma vez, até {{expiry}}, e só aparece agora.',
  ],
  inviteSubject: ['Join the team at {{clinic}}', 'Convite para a equipe: {{clinic}}'],
  resetSubject: ['Reset your password at {{clinic}}', 'Redefina sua senha em {{clinic}}'],
  copyLink: ['Copy link', 'Copiar link'],
  copied: ['Copied', 'Copiado'],
  shareFailed: [
    'That did not open. Select the link above and copy it.',
    'Não foi possível abrir. Selecione o link acima e copie.',
  ],
  resetLink: ['Password reset link', 'Link para redefinir a senha'],
  deactivate: ['Deactivate', 'Desativar'],
  deactivateTitle: ['Deactivate {{name}}?', 'Desativar {{name}}?'],
  deactivateMessage: [
    'They lose access at once, along with changes that they have not sent. Who takes their open leads?',
    'A pessoa perde o acesso na hora, assim como as alterações que não enviou. Quem fica com os leads em aberto?',
  ],
  isDeactivated: [
    'This person has no access. Their work stays in the history and the dashboard.',
    'Esta pessoa não tem acesso. O trabalho dela continua no histórico e no painel.',
  ],
  onlyAdmin: [
    'You are this clinic’s only admin. To step down, make someone else an admin first.',
    'Só você administra esta clínica. Para deixar a função, antes torne outra pessoa administradora.',
  ],
  reactivate: ['Reactivate', 'Reativar'],
  noSuchMember: ['This person is not on the team', 'Esta pessoa não está na equipe'],

  exams: ['Exam catalog', 'Catálogo de exames'],
  offered: ['Offered', 'Oferecidos'],
  archived: ['Archived', 'Arquivados'],
  addExam: ['Add exam', 'Adicionar exame'],
  renameExam: ['Rename exam', 'Renomear exame'],
  archive: ['Archive {{name}}', 'Arquivar {{name}}'],
  restore: ['Restore {{name}}', 'Restaurar {{name}}'],
  noExams: ['No exams yet', 'Nenhum exame ainda'],
  noExamsMessage: [
    'Add the exams that you offer, then link them to leads.',
    'Adicione os exames que vocês oferecem e vincule-os aos leads.',
  ],

  lossReasons: ['Loss reasons', 'Motivos de perda'],
  lossReasonsHint: [
    'One is chosen when a lead moves to Lost. Leads already lost keep the reason that they were given.',
    'Um deles é escolhido quando um lead vai para Perdido. Os leads já perdidos mantêm o motivo que receberam.',
  ],
  addReason: ['Add reason', 'Adicionar motivo'],
  renameReason: ['Rename reason', 'Renomear motivo'],
  remove: ['Remove {{name}}', 'Remover {{name}}'],

  clinicDetails: ['Name and time zone', 'Nome e fuso horário'],
  timeZoneHint: [
    'The time zone decides where each day ends, and every time shown or exported.',
    'O fuso define onde cada dia termina e todos os horários exibidos ou exportados.',
  ],

  privacy: ['Privacy', 'Privacidade'],
  privacyHint: [
    'Find a person to export or erase their data, as the LGPD lets them ask.',
    'Encontre uma pessoa para exportar ou apagar os dados dela, como prevê a LGPD.',
  ],
  findPerson: ['Search by name or phone', 'Buscar por nome ou telefone'],
  nobodyFound: ['Nobody found', 'Ninguém encontrado'],
  nobodyFoundMessage: [
    'Try part of the name or phone. The search includes leads deleted in the last 30 days.',
    'Tente parte do nome ou do telefone. A busca inclui os leads excluídos nos últimos 30 dias.',
  ],
  deleted: ['Deleted', 'Excluído'],
  hadNumber: ['Also had this number', 'Também tinha este número'],
  deletedUnsearched: [
    'Deleted leads were not searched.',
    'A busca não incluiu os leads excluídos.',
  ],
  deletedHint: [
    'This lead was deleted. The server keeps its data for 30 days, unless you erase it now.',
    'Este lead foi excluído. O servidor guarda os dados por 30 dias, a menos que você os apague agora.',
  ],
  exportData: ['Export personal data', 'Exportar dados pessoais'],
  exportDataHint: [
    'One file with everything held on this person. The export is logged.',
    'Um arquivo com tudo o que há sobre esta pessoa. A exportação fica registrada.',
  ],
  eraseData: ['Erase personal data', 'Apagar dados pessoais'],
  eraseDataHint: [
    'Removes this lead, its history and its reminders from the server and every device. Other leads with the same phone stay.',
    'Remove este lead, o histórico e os lembretes do servidor e de todos os aparelhos. Outros leads com o mesmo telefone permanecem.',
  ],
  eraseTitle: ['Erase {{name}}?', 'Apagar {{name}}?'],
  eraseMessage: [
    'This happens at once and cannot be undone, even from a backup.',
    'A exclusão é imediata e não pode ser desfeita, nem com um backup.',
  ],
  erase: ['Erase', 'Apagar'],
  erased: ['Personal data erased', 'Dados pessoais apagados'],
} as const satisfies Strings;
