import type { SignedInDevice } from '@clinic-crm/core/sync';
import { useState } from 'react';

import {
  Banner,
  ConfirmSheet,
  ListRow,
  Panel,
  RoundButton,
  SectionHeading,
  SkeletonList,
  Tag,
} from '@/components/common';
import { useNames } from '@/hooks/leads/useNames';
import { useDirectory } from '@/hooks/sync';
import { useEntryWords } from '@/hooks/sync/useEntryWords';
import type { SyncOverview } from '@/hooks/sync/useSyncOverview';
import { useWords } from '@/i18n';
import { describeError } from '@/services/api';

export function DeviceSection(props: Pick<SyncOverview, 'devices' | 'isOnline' | 'signOut'>) {
  const { devices, isOnline, signOut } = props;
  const { t } = useWords();
  const { me } = useDirectory();
  const [leavingId, setLeavingId] = useState<string>();
  const leaving = devices.data?.find(({ id }) => id === leavingId);
  const title = t(me.role === 'admin' ? 'sync.clinicDevices' : 'sync.myDevices');

  function list() {
    if (!isOnline)
      return <Banner icon="cloud-offline-outline" message={t('sync.devicesOffline')} />;
    if (devices.error) {
      const retry = { label: t('common.retry'), onPress: () => devices.refetch() };
      return <Banner tone="danger" message={describeError(devices.error)} action={retry} />;
    }
    if (!devices.data) return <SkeletonList count={2} height={64} />;
    return (
      <Panel variant="list" label={title}>
        {devices.data.map(device => (
          <DeviceRow key={device.id} device={device} onSignOut={() => setLeavingId(device.id)} />
        ))}
      </Panel>
    );
  }

  return (
    <>
      <SectionHeading title={title} count={isOnline ? devices.data?.length : undefined} />
      {list()}
      {leaving && (
        <ConfirmSheet
          visible
          destructive
          title={t('sync.signOutTitle')}
          message={t('sync.signOutMessage')}
          confirmLabel={t('sync.signOutConfirm')}
          busy={signOut.busy}
          error={signOut.failure}
          onConfirm={() => signOut.run(leaving.id)}
          onClose={() => {
            setLeavingId(undefined);
            signOut.reset();
          }}
        >
          <DeviceRow device={leaving} />
        </ConfirmSheet>
      )}
    </>
  );
}

function DeviceRow({ device, onSignOut }: { device: SignedInDevice; onSignOut?: () => void }) {
  const { t } = useWords();
  const { ago } = useEntryWords();
  const { memberName } = useNames();
  const { lastSyncAt, unsent, current } = device;
  const name = device.name || t('sync.unnamedDevice');
  const member = memberName(device.memberId);
  const state = [
    lastSyncAt ? t('sync.lastSync', { when: ago(lastSyncAt) }) : t('sync.neverSynced'),
    ...(unsent > 0 ? [t('sync.unsent', { count: unsent })] : []),
  ];
  const signOutButton = onSignOut && (
    <RoundButton
      variant="plain"
      icon="log-out-outline"
      label={t('sync.signOutDevice', { name, member })}
      onPress={onSignOut}
    />
  );
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      detail={`${member}\n${state.join(' · ')}`}
      trailing={current ? <Tag tone="accent" label={t('sync.thisDevice')} /> : signOutButton}
    />
  );
}
