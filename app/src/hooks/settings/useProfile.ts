import { changePasswordBody, confirmPasswordBody, inviteBody } from '@clinic-crm/core/accounts';
import { useQuery } from '@tanstack/react-query';

import { useServerForm } from '@/hooks/forms/useServerForm';
import { useDirectory } from '@/hooks/sync';
import { translate } from '@/i18n';
import { settingsCalls } from '@/services/accounts/settingsCalls';
import { queryClient } from '@/services/api';
import { session } from '@/services/session';
import { showToast } from '@/utils/toast';

import { useSaving } from './useSaving';

const ME = ['me'];

export function useProfile() {
  const { me } = useDirectory();
  const save = useSaving();
  const nameForm = useServerForm(inviteBody.pick(['name']), { name: me.name }, ({ name }) =>
    save(settingsCalls.rename(name))
  );
  return {
    me,
    nameForm,
    signOut: () => session.signOut(),
  };
}

/** An account made through Google or Apple has none until it sets one. */
export function useHasPassword(): boolean {
  const { data } = useQuery({ queryKey: ME, queryFn: settingsCalls.me });
  return data?.account.hasPassword ?? true;
}

export const usePasswordChange = (onChanged: () => void) =>
  useServerForm(changePasswordBody, { currentPassword: '', password: '' }, async input => {
    await settingsCalls.changePassword(input);
    showToast({ tone: 'success', message: translate('settings.passwordChanged') });
    onChanged();
    await queryClient.invalidateQueries({ queryKey: ME });
  });

export const useAccountDeletion = () =>
  useServerForm(confirmPasswordBody, { currentPassword: '' }, async input => {
    await settingsCalls.deleteAccount(input);
    await session.signOut({ forget: true });
  });
