import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { LINK_SCREENS, TABS, type RegisteredScreen } from './registry';

/** The root stack: the tabs, each with a stack of its own. Link screens join it by name. */
export type RootParams = Record<
  'Home',
  NavigatorScreenParams<Record<string, NavigatorScreenParams<ParamListBase>>>
>;

const pathsOf = (screens: RegisteredScreen[]) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const tabPaths = Object.fromEntries(
  TABS.map(({ name, root, screens }) => [
    name,
    { path: root.toLowerCase(), initialRouteName: root, screens: pathsOf(screens) },
  ])
);

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/')],
  config: {
    // The server puts the web build under /app/.
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Home',
    screens: { Home: { path: '', screens: tabPaths }, ...pathsOf(LINK_SCREENS) },
  },
};
