import type { Member } from '../model';

type Standing = Pick<Member, 'id' | 'role' | 'active'>;

export const isActiveAdmin = ({ role, active }: Standing): boolean => active && role === 'admin';

/** A clinic always keeps an active admin, so this member can neither leave nor step down. */
export function isLastAdmin(members: readonly Standing[], memberId: string): boolean {
  const admins = members.filter(isActiveAdmin);
  return admins.length === 1 && admins[0]?.id === memberId;
}
