import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@/i18n';
import { space, useIsNarrow } from '@/theme';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { RoundButton } from './RoundButton';

interface ScreenFrameProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof widths;
  children: ReactNode;
}

export function ScreenFrame(props: ScreenFrameProps) {
  const { title, subtitle, onBack, actions, footer, width = 'reading', children } = props;
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const innerTitle = useIsNarrow() ? styles.narrowTitle : styles.innerTitle;
  const safeArea = {
    paddingTop: insets.top + space.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeArea]}>
        <View style={[styles.page, widths[width]]}>
          <View style={styles.header}>
            {onBack && (
              <RoundButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
            )}
            <View style={styles.titles}>
              <AppText variant="title" numberOfLines={2} style={onBack && innerTitle}>
                {title}
              </AppText>
              {typeof subtitle === 'string' ? <AppText tone="muted">{subtitle}</AppText> : subtitle}
            </View>
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
          <View style={styles.fill}>{children}</View>
          {footer && (
            <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const widths = StyleSheet.create({
  reading: { maxWidth: 720 },
  wide: { maxWidth: 1200 },
  full: {},
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: '100%', alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  titles: { flex: 1, minWidth: 0 },
  innerTitle: { fontSize: 22, lineHeight: 27 },
  narrowTitle: { fontSize: 18, lineHeight: 23 },
  actions: { flexDirection: 'row', gap: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.between },
});
