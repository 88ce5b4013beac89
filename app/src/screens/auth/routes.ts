import { LINK_PAGES } from '@clinic-crm/core/accounts';

import type { AreaRoutes } from '@/constants/routes';

import { AcceptInviteScreen } from './AcceptInviteScreen';
import { AccessBlockedScreen } from './AccessBlockedScreen';
import { NoMembershipScreen } from './NoMembershipScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SetupScreen } from './SetupScreen';
import { SignInScreen } from './SignInScreen';
import { SocialSignInScreen } from './SocialSignInScreen';

type LinkParams = { code?: string } | undefined;

declare global {
  interface ScreenParams {
    SignIn: undefined;
    NoMembership: undefined;
    AccessBlocked: undefined;
    AcceptInvite: LinkParams;
    ResetPassword: LinkParams;
    Setup: LinkParams;
    SocialSignIn: LinkParams;
  }
}

export const authRoutes: AreaRoutes = {
  SignIn: { screen: SignInScreen, path: 'sign-in' },
  NoMembership: { screen: NoMembershipScreen, path: 'no-membership' },
  AccessBlocked: { screen: AccessBlockedScreen, path: 'blocked' },
  AcceptInvite: { screen: AcceptInviteScreen, path: LINK_PAGES.invite },
  ResetPassword: { screen: ResetPasswordScreen, path: LINK_PAGES.reset },
  Setup: { screen: SetupScreen, path: LINK_PAGES.setup },
  SocialSignIn: { screen: SocialSignInScreen, path: LINK_PAGES.social },
};
