import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

/** On the web a tab that was left only lies behind the others, where a keyboard still reaches it. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} style={isFocused ? fill : hidden}>
      {children}
    </div>
  );
}

const fill: CSSProperties = { flex: 1, display: 'flex', flexDirection: 'column', minHeight: 0 };
// Without `contentVisibility`, the browser restyles every element of the tab that is being left.
const hidden: CSSProperties = { ...fill, visibility: 'hidden', contentVisibility: 'hidden' };
