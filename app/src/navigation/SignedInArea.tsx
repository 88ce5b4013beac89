import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { SyncGate } from '@/components/sync';
import { session } from '@/services/session';

import type { RootParams } from './linking';
import { TabSet } from './TabSet';

interface SignedInAreaProps {
  memberId: string;
}

/** Everything that exists only while a member is in: their copy of the clinic, and the tabs. */
export function SignedInArea({ memberId }: SignedInAreaProps) {
  const navigation = useNavigation<NavigationProp<RootParams>>();
  const { serverUrl, deviceId, token } = session.connection();
  const account = useMemo(
    () => (token === null ? null : { serverUrl, deviceId, token, memberId }),
    [serverUrl, deviceId, token, memberId]
  );
  const openLead = useCallback(
    (leadId: string) =>
      navigation.navigate('Home', {
        screen: 'FunnelTab',
        params: { screen: 'LeadDetail', params: { leadId }, initial: false },
      }),
    [navigation]
  );
  if (!account) return null;

  return (
    <SyncGate
      account={account}
      onAccessLost={code => session.reportRefusal(code, token)}
      onSignOut={() => void session.signOut()}
      onOpenLead={openLead}
    >
      <TabSet onOpenLead={openLead} />
    </SyncGate>
  );
}
