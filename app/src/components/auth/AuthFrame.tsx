import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Backdrop, Icon, type IconName } from '@/components/common';
import { radius, space, themedStyles } from '@/theme';

interface AuthFrameProps {
  icon: IconName;
  title: string;
  message?: string;
  children: ReactNode;
}

/** The narrow, centred page of every screen outside the tabs. */
export function AuthFrame({ icon, title, message, children }: AuthFrameProps) {
  const styles = useStyles();
  return (
    <Backdrop>
      <SafeAreaView style={styles.fill} role="main">
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              <View style={styles.mark}>
                <Icon name={icon} size={32} tone="onButton" />
              </View>
              <AppText variant="title" center>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText variant="body" tone="muted" center>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Backdrop>
  );
}

const useStyles = themedStyles(palette => ({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.gutter,
    gap: space.md,
  },
  header: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  mark: {
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: palette.button,
  },
}));
