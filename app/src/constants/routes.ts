import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ComponentType } from 'react';

declare global {
  /** Each screen's params. Every area adds its own in its `routes.ts`. */
  interface ScreenParams {
    Reminders: undefined;
  }
}

export type ScreenName = keyof ScreenParams;
/** The screens at the bottom of the tabs' stacks. */
export type TabRoot = 'Funnel' | 'Leads' | 'Reminders' | 'Dashboard' | 'Settings';

type StackParams = { [Name in ScreenName]: ScreenParams[Name] };
type TabParams = Record<`${TabRoot}Tab`, NavigatorScreenParams<StackParams> | undefined>;

export type ScreenNavigation = StackNavigationProp<StackParams & TabParams>;

export interface ScreenProps<Name extends ScreenName> {
  route: { key: string; name: Name; params: ScreenParams[Name] };
  navigation: ScreenNavigation;
}

export interface ScreenRoute<Name extends ScreenName> {
  screen: ComponentType<ScreenProps<Name>>;
  /** The screen's part of a link, in React Navigation's syntax. */
  path: string;
  adminOnly?: true;
}

export type AreaRoutes = { [Name in ScreenName]?: ScreenRoute<Name> };
