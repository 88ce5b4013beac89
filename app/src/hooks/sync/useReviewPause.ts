import { useFocusEffect } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

let pauses = 0;
const listeners = new Set<() => void>();

function count(change: number): void {
  pauses += change;
  listeners.forEach(listener => listener());
}

function pause(): () => void {
  count(1);
  return () => count(-1);
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** While this component is in view, a review waits: its sheet would cover it, or lead away. */
export const usePauseReviews = (): void => useFocusEffect(pause);

export const useAreReviewsPaused = (): boolean => useSyncExternalStore(subscribe, () => pauses > 0);
