import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { LINK_SCREENS, TABS, type RegisteredScreen } from './registry';

/** Where the server puts the web build. A phone's links may carry it too. */
const WEB_BASE = '/app';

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
    initialRouteName: 'Home',
    screens: { Home: { path: '', screens: tabPaths }, ...pathsOf(LINK_SCREENS) },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(/^\/?app(?=[/?]|$)/, ''), config),
  getPathFromState: (state, config) =>
    (Platform.OS === 'web' ? WEB_BASE : '') + getPathFromState(state, config),
};
