import type { AreaRoutes } from '@/constants/routes';

import { AppearanceScreen } from './AppearanceScreen';
import { ClinicDetailsScreen } from './ClinicDetailsScreen';
import { ExamsScreen } from './ExamsScreen';
import { InviteScreen } from './InviteScreen';
import { LossReasonsScreen } from './LossReasonsScreen';
import { PersonalDataScreen } from './PersonalDataScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { TeamMemberScreen } from './TeamMemberScreen';
import { TeamScreen } from './TeamScreen';

declare global {
  interface ScreenParams {
    Settings: undefined;
    Profile: undefined;
    Appearance: undefined;
    Team: undefined;
    TeamMember: { memberId: string };
    Invite: undefined;
    Exams: undefined;
    LossReasons: undefined;
    ClinicDetails: undefined;
    Privacy: undefined;
    PersonalData: { leadId: string };
  }
}

export const settingsRoutes: AreaRoutes = {
  Settings: { screen: SettingsScreen, path: '' },
  Profile: { screen: ProfileScreen, path: 'profile' },
  Appearance: { screen: AppearanceScreen, path: 'appearance' },
  Team: { screen: TeamScreen, path: 'team', adminOnly: true },
  TeamMember: { screen: TeamMemberScreen, path: 'team/:memberId', adminOnly: true },
  Invite: { screen: InviteScreen, path: 'new-invite', adminOnly: true },
  Exams: { screen: ExamsScreen, path: 'exams', adminOnly: true },
  LossReasons: { screen: LossReasonsScreen, path: 'loss-reasons', adminOnly: true },
  ClinicDetails: { screen: ClinicDetailsScreen, path: 'clinic', adminOnly: true },
  Privacy: { screen: PrivacyScreen, path: 'privacy', adminOnly: true },
  PersonalData: { screen: PersonalDataScreen, path: 'privacy/:leadId', adminOnly: true },
};
