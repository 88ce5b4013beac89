import type { Member } from '@clinic-crm/core/model';

import {
  ActionButton,
  Banner,
  InitialsBadge,
  ListRow,
  Panel,
  RoundButton,
  SectionHeading,
} from '@/components/common';
import { SettingsPage } from '@/components/settings/SettingsPage';
import type { ScreenProps } from '@/constants/routes';
import { useScreenNavigation } from '@/hooks/navigation';
import { useTeam } from '@/hooks/settings/useTeam';
import { useWords } from '@/i18n';

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { t, terms } = useWords();
  const { active, deactivated, invites, linksAreLocal, failure, revoke, reloadInvites } = useTeam();
  return (
    <SettingsPage
      title={t('settings.team')}
      footer={
        <ActionButton
          icon="person-add-outline"
          label={t('settings.invite')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      {linksAreLocal && <Banner tone="warning" message={t('settings.localLinks')} />}
      {failure !== undefined && (
        <Banner
          tone="danger"
          message={failure}
          action={{ label: t('common.retry'), onPress: reloadInvites }}
        />
      )}
      <MemberSection title={t('settings.members')} members={active} />
      {invites.length > 0 && (
        <>
          <SectionHeading title={t('settings.invited')} count={invites.length} />
          <Panel variant="list">
            {invites.map(({ id, name, email, role }) => (
              <ListRow
                key={id}
                icon="mail-outline"
                title={name}
                detail={`${terms.role[role]} · ${email}`}
                trailing={
                  <RoundButton
                    variant="plain"
                    icon="close"
                    label={t('settings.revokeInvite', { name })}
                    onPress={() => revoke.run(id)}
                  />
                }
              />
            ))}
          </Panel>
        </>
      )}
      <MemberSection title={t('settings.deactivated')} members={deactivated} />
    </SettingsPage>
  );
}

function MemberSection({ title, members }: { title: string; members: Member[] }) {
  const { terms } = useWords();
  const navigation = useScreenNavigation();
  if (members.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} count={members.length} />
      <Panel variant="list">
        {members.map(({ id, name, email, role }) => (
          <ListRow
            key={id}
            leading={<InitialsBadge name={name} />}
            title={name}
            detail={[terms.role[role], email].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('TeamMember', { memberId: id })}
          />
        ))}
      </Panel>
    </>
  );
}
