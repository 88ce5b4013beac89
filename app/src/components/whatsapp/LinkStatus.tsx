import { formatPhone } from '@clinic-crm/core/phones';
import { formatMoment } from '@clinic-crm/core/time';
import type { WhatsAppLink } from '@clinic-crm/core/whatsapp';

import { AppText, Panel, Tag } from '@/components/common';
import { useWords } from '@/i18n';

const TONES = { notLinked: 'muted', waiting: 'warning', receiving: 'accent' } as const;

export function LinkStatus({ link, timeZone }: { link: WhatsAppLink | null; timeZone: string }) {
  const { t, language } = useWords();
  const when = link?.lastMessageAt ? formatMoment(link.lastMessageAt, timeZone, language) : '';
  const linkedStatus = when ? 'receiving' : 'waiting';
  const status = link ? linkedStatus : 'notLinked';
  return (
    <Panel title="WhatsApp" action={<Tag label={t(`whatsapp.${status}`)} tone={TONES[status]} />}>
      <AppText tone="muted">
        {t(`whatsapp.${status}Message`, { number: formatPhone(link?.number ?? null), when })}
      </AppText>
    </Panel>
  );
}
