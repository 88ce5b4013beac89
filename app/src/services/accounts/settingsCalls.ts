import type {
  ChangePasswordInput,
  ClinicChanges,
  ExamChanges,
  HeldPerson,
  InviteInput,
  InvitesAnswer,
  LossReasonEdit,
  MeAnswer,
  MemberChanges,
  PeopleAnswer,
  SingleUseLink,
} from '@clinic-crm/core/accounts';

import { api } from '@/services/api';

const answerOf = async <Answer>(call: Promise<{ data: Answer }>) => (await call).data;

export const settingsCalls = {
  me: () => answerOf(api.get<MeAnswer>('/me')),
  rename: (name: string) => api.patch('/me', { name }),
  changePassword: (input: ChangePasswordInput) => api.post('/auth/change-password', input),
  deleteAccount: (input: { currentPassword?: string }) => api.post('/auth/delete-account', input),

  invites: () => answerOf(api.get<InvitesAnswer>('/invites')),
  invite: (input: InviteInput) => answerOf(api.post<SingleUseLink>('/invites', input)),
  revokeInvite: (id: string) => api.delete(`/invites/${id}`),
  changeMember: (id: string, changes: MemberChanges) => api.patch(`/members/${id}`, changes),
  resetLink: (id: string) => answerOf(api.post<SingleUseLink>(`/members/${id}/password-reset`, {})),

  addExam: (name: string) => api.post('/exams', { name }),
  changeExam: (id: string, changes: ExamChanges) => api.patch(`/exams/${id}`, changes),
  changeClinic: (changes: ClinicChanges) => api.patch('/clinic', changes),
  editLossReasons: (edit: LossReasonEdit) => api.patch('/clinic/loss-reasons', edit),

  hiddenPeople: (text: string) => answerOf(api.post<PeopleAnswer>('/leads/find-hidden', { text })),
  person: (leadId: string) => answerOf(api.get<{ person: HeldPerson }>(`/leads/${leadId}/person`)),
  personalData: (leadId: string) => answerOf(api.get<object>(`/leads/${leadId}/personal-data`)),
  erase: (leadId: string) => api.post(`/leads/${leadId}/erase`, {}),
};
