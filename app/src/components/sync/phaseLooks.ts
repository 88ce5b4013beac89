import type { IconName } from '@/components/common';
import type { SyncPhase } from '@/store/selectors/syncSelectors';

export const PHASE_LOOKS = {
  current: { icon: 'cloud-done-outline', tone: 'accent' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failing: { icon: 'warning-outline', tone: 'warning' },
  review: { icon: 'alert-circle-outline', tone: 'danger' },
} as const satisfies Record<SyncPhase, { icon: IconName; tone: string }>;
