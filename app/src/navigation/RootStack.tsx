import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { useSession } from '@/hooks/session';
import { usePalette } from '@/theme';

import { linking } from './linking';
import { gateFor, LINK_SCREENS } from './registry';
import { SignedInArea } from './SignedInArea';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator();

const documentTitle = { formatter: () => 'Clinic CRM' };

/** The tabs, or the screen that says why not. */
function Home() {
  const { status, membership } = useSession();
  if (status === 'ready' && membership) {
    return <SignedInArea key={membership.memberId} memberId={membership.memberId} />;
  }
  const gate = gateFor(status);
  return gate ? <gate.screen /> : null;
}

export function RootStack() {
  const { status, membership } = useSession();
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: palette.accent,
        background: palette.gradient[0],
        card: palette.sheet,
        text: palette.text,
        border: palette.border,
      },
    }),
    [palette]
  );

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Home" component={Home} />
        {/* A link's screen closes once it has changed who is signed in. */}
        <Stack.Group navigationKey={membership?.memberId ?? status}>
          {LINK_SCREENS.map(({ name, screen }) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
