import { getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/common';
import { SyncProvider } from '@/components/sync/SyncProvider';
import { linking } from '@/navigation/linking';
import { TabSet } from '@/navigation/TabSet';
import { queryClient } from '@/services/api';
import { seededEngine } from '@/services/sync/__tests__/support/seededEngine';
import { store } from '@/store';
import { sessionChanged } from '@/store/slices/sessionSlice';
import { ThemeRoot } from '@/theme';

import { ADMIN, CLINIC, STAFF } from './rows';

const Stack = createStackNavigator();
const serverUrl = 'https://clinic.test';
const doNothing = () => undefined;

/** One screen under the app's providers, with nobody signed in. */
export async function renderInApp(element, { appearance = 'light' } = {}) {
  store.dispatch(sessionChanged({ status: 'signedOut', serverUrl, membership: null }));
  return mount(element, { appearance });
}

/**
 * The real tabs at a link such as "leads/lead/<id>", over the real engine and SQLite, offline.
 * The seed is `seededEngine`'s; the clinic, its members and who is signed in have defaults.
 */
export async function renderTabs(path, { appearance = 'light', ...rows } = {}) {
  const seed = { clinic: CLINIC, members: [ADMIN, STAFF], memberId: ADMIN.id, ...rows };
  const { clinic, members, memberId } = seed;
  const engine = await seededEngine(seed);
  const { role } = members.find(({ id }) => id === memberId);
  const membership = {
    clinicId: clinic.id,
    memberId,
    role,
    active: true,
    subscriptionStatus: 'active',
  };
  store.dispatch(sessionChanged({ status: 'signedOut', serverUrl, membership: null }));
  store.dispatch(sessionChanged({ status: 'ready', serverUrl, membership }));

  const tabs = (
    <SyncProvider running={{ engine, link: { view: () => doNothing } }} onOpenLead={doNothing}>
      <TabSet onOpenLead={doNothing} />
    </SyncProvider>
  );
  const initialState = getStateFromPath(path, linking.config);
  return { engine, ...mount(tabs, { appearance, initialState }) };
}

function mount(element, { appearance, initialState }) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            <ThemeRoot appearance={appearance}>
              <NavigationContainer initialState={initialState}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Home">{() => element}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
              <ToastHost />
            </ThemeRoot>
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
