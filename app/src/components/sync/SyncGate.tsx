import { useEffect, type ReactNode } from 'react';

import { Backdrop, StateMessage } from '@/components/common';
import { useDeviceSync } from '@/hooks/sync/useDeviceSync';
import { useWords } from '@/i18n';
import { session } from '@/services/session';
import type { AccessLoss } from '@/services/sync';
import type { SyncAccount } from '@/services/sync/deviceSync';

import { FirstSync } from './FirstSync';
import { GateMessage } from './GateMessage';
import { SyncProvider } from './SyncProvider';

interface SyncGateProps {
  account: SyncAccount;
  onAccessLost: (loss: AccessLoss) => void;
  onSignOut: () => void;
  onOpenLead: (leadId: string) => void;
  children: ReactNode;
}

/** Opens the member's copy of the clinic, and shows its children once that is usable. */
export function SyncGate({
  account,
  onAccessLost,
  onSignOut,
  onOpenLead,
  children,
}: SyncGateProps) {
  const { t } = useWords();
  const { opening, retry } = useDeviceSync(account, onAccessLost);
  useEffect(() => (opening === 'otherTab' ? session.followOtherTab() : undefined), [opening]);

  if (opening === 'opening') return <Backdrop>{null}</Backdrop>;
  if (opening === 'otherTab') {
    return (
      <GateMessage>
        <StateMessage
          icon="browsers-outline"
          title={t('sync.otherTab')}
          message={t('sync.otherTabHelp')}
        />
      </GateMessage>
    );
  }
  if (opening === 'failed') {
    return (
      <GateMessage>
        <StateMessage
          icon="alert-circle-outline"
          title={t('sync.cannotOpen')}
          message={t('sync.cannotOpenHelp')}
          action={{ label: t('common.retry'), onPress: retry }}
          secondaryAction={{ label: t('sync.signOut'), onPress: onSignOut }}
        />
      </GateMessage>
    );
  }
  return (
    <SyncProvider
      running={opening}
      onOpenLead={onOpenLead}
      whileLoading={<FirstSync onSignOut={onSignOut} />}
    >
      {children}
    </SyncProvider>
  );
}
