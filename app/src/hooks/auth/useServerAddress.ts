import { useState } from 'react';

import { CAN_CHOOSE_SERVER } from '@/config';
import { useSession } from '@/hooks/session';
import { session } from '@/services/session';

/** The server's address as a phone's member types it. The web build already knows its own. */
export function useServerAddress() {
  const { serverUrl, status } = useSession();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const editable = CAN_CHOOSE_SERVER && status === 'signedOut';
  const value = typed ?? serverUrl;

  /** Points the app at the address, or shows why it cannot. */
  const apply = async (address = value): Promise<boolean> => {
    try {
      if (editable) await session.setServerUrl(address);
      setError(undefined);
      return true;
    } catch (refusal) {
      setError((refusal as Error).message);
      return false;
    }
  };
  return { editable, value, error, onChange: setTyped, apply };
}
