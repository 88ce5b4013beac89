import {
  inviteBody,
  isLastAdmin,
  type MemberChanges,
  type SingleUseLink,
} from '@clinic-crm/core/accounts';
import type { Member } from '@clinic-crm/core/model';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAction } from '@/hooks/forms/useAction';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useDirectory, useIsOnline } from '@/hooks/sync';
import { settingsCalls } from '@/services/accounts/settingsCalls';
import { describeError, queryClient } from '@/services/api';
import { session } from '@/services/session';
import { byName } from '@/utils/byName';

import { useSaving } from './useSaving';

const INVITES = ['invites'];
const reloadInvites = () => queryClient.invalidateQueries({ queryKey: INVITES });

export function useTeam() {
  const { members } = useDirectory();
  const isOnline = useIsOnline();
  // An invite that is accepted arrives as a new member.
  const { data, error } = useQuery({
    queryKey: [...INVITES, members.filter(({ active }) => active).length],
    queryFn: settingsCalls.invites,
    enabled: isOnline,
  });
  const revoke = useAction((id: string) =>
    settingsCalls.revokeInvite(id).finally(() => void reloadInvites())
  );
  const sorted = [...members].sort(byName);
  return {
    active: sorted.filter(({ active }) => active),
    deactivated: sorted.filter(({ active }) => !active),
    invites: data?.invites ?? [],
    linksAreLocal: data?.linksAreLocal ?? false,
    failure: revoke.failure ?? (error && isOnline ? describeError(error) : undefined),
    revoke,
    reloadInvites: () => {
      revoke.reset();
      void reloadInvites();
    },
  };
}

export function useNewInvite() {
  const [sent, setSent] = useState<{ link: SingleUseLink; email: string }>();
  const form = useServerForm(inviteBody, { name: '', email: '', role: 'staff' }, async input => {
    setSent({ link: await settingsCalls.invite(input), email: input.email });
    await reloadInvites();
  });
  return { form, sent };
}

export function useTeamMember(member: Member) {
  const { members, me } = useDirectory();
  const save = useSaving();
  const change = useAction(async (changes: MemberChanges) => {
    await save(settingsCalls.changeMember(member.id, changes));
    if (member.id === me.id) await session.refresh();
  });
  return {
    change,
    resetLink: useAction(() => settingsCalls.resetLink(member.id)),
    isMe: member.id === me.id,
    isLastAdmin: isLastAdmin(members, member.id),
  };
}

export function useDeactivation(member: Member, onDone: () => void) {
  const { members, me } = useDirectory();
  const save = useSaving();
  const [successorId, chooseSuccessor] = useState(me.id);
  return {
    successors: members.filter(({ id, active }) => active && id !== member.id).sort(byName),
    successorId,
    chooseSuccessor,
    deactivate: useAction(async () => {
      await save(settingsCalls.changeMember(member.id, { active: false, reassignTo: successorId }));
      onDone();
    }),
  };
}
