import { isWaitingForReply } from '@clinic-crm/core/leads';

import { Banner } from '@/components/common';
import type { LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useWords } from '@/i18n';
import type { VisibleLead } from '@/services/replica';

import { INTERACTION_ICONS } from './leadIcons';

/** What a member should know before acting on the lead. */
export function LeadNotices({ lead, detail }: { lead: VisibleLead; detail: LeadDetail }) {
  const { t } = useWords();
  const { viewers, contact } = detail;
  const { unlogged } = contact;
  const names = viewers.map(({ name }) => name).join(', ');
  return (
    <>
      {viewers.length > 0 && (
        <Banner
          tone="warning"
          icon="eye-outline"
          message={t('leads.viewers', { count: viewers.length, names })}
        />
      )}
      {unlogged && (
        <Banner
          tone="accent"
          icon={INTERACTION_ICONS[unlogged]}
          message={t(unlogged === 'call' ? 'leads.logCall' : 'leads.logChat')}
          action={{ label: t('leads.logIt'), onPress: () => contact.log(unlogged) }}
        />
      )}
      {!unlogged && isWaitingForReply(lead) && (
        <Banner tone="accent" icon="chatbubble-ellipses-outline" message={t('leads.waiting')} />
      )}
    </>
  );
}
