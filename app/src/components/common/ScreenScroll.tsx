import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, usePalette } from '@/theme';

type Refresh = () => Promise<unknown>;

/** The `contentContainerStyle` of a list that fills a screen. */
export const listContent = {
  flexGrow: 1,
  gap: space.between,
  paddingHorizontal: space.gutter,
  paddingTop: space.xs,
  paddingBottom: space.xl,
} satisfies ViewStyle;

/** A live list's `maintainVisibleContentPosition`: a row that arrives above must not push it down. */
export const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };

export function usePullToRefresh(onRefresh: Refresh | undefined) {
  const { accent } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const stop = () => setRefreshing(false);
  const start = () => {
    setRefreshing(true);
    onRefresh().then(stop, stop);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={start}
      tintColor={accent}
      colors={[accent]}
    />
  );
}

interface ScreenScrollProps {
  onRefresh?: Refresh;
  children: ReactNode;
}

export function ScreenScroll({ onRefresh, children }: ScreenScrollProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[listContent, { paddingBottom: bottom + space.lg }]}
    >
      {children}
    </ScrollView>
  );
}
