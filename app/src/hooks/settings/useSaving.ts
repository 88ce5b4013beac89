import { useSyncEngine } from '@/hooks/sync';
import { translate, type WordKey } from '@/i18n';
import { showToast } from '@/utils/toast';

/** Settings are written online, and reach the screen as any other change does: by the feed. */
export function useSaving() {
  const engine = useSyncEngine();
  return async (call: Promise<unknown>, message: WordKey = 'settings.saved') => {
    await call;
    await engine.syncNow();
    showToast({ tone: 'success', message: translate(message) });
  };
}
