import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashBoundary, Icon } from '@/components/common';
import { useReminderNotices } from '@/hooks/reminders/useReminderNotices';
import { useDueReminderCount } from '@/hooks/reminders/useReminders';
import { useMembership } from '@/hooks/session';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import { session } from '@/services/session';
import { themedStyles, typeface, useIsNarrow, usePalette } from '@/theme';

import { TABS, type Tab } from './registry';
import { stackOptions } from './stackOptions';
import { TabScene } from './TabScene';

const BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const badgeFor = (count: number) => (count > 99 ? '99+' : count || undefined);

/** A notification's lead opens over the one in view, which may hold a half-typed note. */
const leadShown = ({ params }: { params?: { leadId?: string } }) => params?.leadId;

function TabStack({ tab }: { tab: Tab }) {
  const { role } = useMembership();
  return (
    <CrashBoundary>
      <Stack.Navigator screenOptions={stackOptions}>
        {tab.screens
          .filter(({ adminOnly }) => !adminOnly || role === 'admin')
          .map(({ name, screen }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              getId={name === 'LeadDetail' ? leadShown : undefined}
            />
          ))}
      </Stack.Navigator>
    </CrashBoundary>
  );
}

/** A change of role reaches the device through the feed first. */
function useFreshRole(): void {
  const { role } = useMembership();
  const { me } = useDirectory();
  useEffect(() => {
    if (me.role !== role) session.refreshQuietly();
  }, [me.role, role]);
}

interface TabSetProps {
  onOpenLead: (leadId: string) => void;
}

export function TabSet({ onOpenLead }: TabSetProps) {
  const { t } = useWords();
  const palette = usePalette();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const dueCount = useDueReminderCount();
  useFreshRole();
  useReminderNotices(onOpenLead);

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // Beside the icon, a label would run under the badge.
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        // Five labels leave no room to grow. As in iOS's own tab bar, they keep their size.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          options={({ route }) => ({
            title: t(tab.title),
            tabBarAccessibilityLabel: t(tab.title),
            tabBarBadge: tab.root === 'Reminders' ? badgeFor(dueCount) : undefined,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? tab.icon : tab.idleIcon} size={24} color={color} />
            ),
            tabBarStyle:
              (getFocusedRouteNameFromRoute(route) ?? tab.root) === tab.root
                ? { height: BAR_HEIGHT + insets.bottom }
                : styles.hidden,
          })}
        >
          {() => (
            <TabScene>
              <TabStack tab={tab} />
            </TabScene>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    end: -10,
    fontFamily: typeface.bold,
    fontSize: 11,
    color: palette.onButton,
    backgroundColor: palette.button,
  },
  // The margin takes back the item's padding, so that five labels fit a 320 px phone.
  label: {
    marginHorizontal: -5,
    maxWidth: 120,
    fontFamily: typeface.medium,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
  },
  narrowLabel: { fontSize: 11 },
  hidden: { display: 'none' },
}));
