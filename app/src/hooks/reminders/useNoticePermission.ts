import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/services/api';
import { notifier, type NoticePermission } from '@/services/notifications';
import { session } from '@/services/session';

const queryKey = ['notice-permission'];

/** Undefined until the platform has answered. It is read again whenever the app comes to the front. */
export function useNoticePermission(): NoticePermission | undefined {
  return useQuery({ queryKey, queryFn: notifier.permission, refetchOnWindowFocus: 'always' }).data;
}

export async function registerForNotices(options?: { askedByMember: boolean }): Promise<void> {
  const pushToken = await notifier.register(options).catch(() => null);
  await queryClient.invalidateQueries({ queryKey });
  session.reportPushToken(pushToken);
}
