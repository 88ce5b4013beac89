import { CrashBoundary, ToastHost } from '@/components/common';
import { useAppearance } from '@/hooks/session';
import { useStartUp } from '@/hooks/session/useStartUp';
import { ThemeRoot } from '@/theme';

import { RootStack } from './RootStack';

export function AppRoot() {
  const isReady = useStartUp();
  const { appearance } = useAppearance();
  if (!isReady) return null;

  return (
    <ThemeRoot appearance={appearance}>
      <CrashBoundary>
        <RootStack />
      </CrashBoundary>
      <ToastHost />
    </ThemeRoot>
  );
}
