import { describeError } from '@/services/api';
import { showToast } from '@/utils/toast';

/** For an action that has no form or sheet of its own to show a failure in. */
export function showFailure(error: unknown): void {
  showToast({ tone: 'error', message: describeError(error) });
}
