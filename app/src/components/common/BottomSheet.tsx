import { BlurView } from 'expo-blur';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@/i18n';
import { radius, space, themedStyles, useIsWide } from '@/theme';

import { ActionButton, ButtonRow } from './ActionButton';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  children?: ReactNode;
}

/**
 * Leaves at once, with no exit animation: iOS refuses to present a modal while another is still
 * being dismissed, and one sheet often leads to the next.
 */
export function BottomSheet({ visible, ...sheet }: BottomSheetProps) {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet(props: Omit<BottomSheetProps, 'visible'>) {
  const { title, message, onClose, footer, dirty, children } = props;
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const entrance = useEntrance();
  const [asking, setAsking] = useState(false);
  const close = dirty ? () => setAsking(true) : onClose;
  const bottom = asking ? (
    <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={close}
    >
      {Platform.OS === 'ios' && <BlurView intensity={8} style={StyleSheet.absoluteFill} />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View
          tabIndex={-1}
          style={[
            styles.sheet,
            isWide && styles.wideSheet,
            { paddingBottom: Math.max(insets.bottom, space.gutter) },
            entrance,
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            <RoundButton variant="plain" icon="close" label={t('common.close')} onPress={close} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {message ? <AppText tone="muted">{message}</AppText> : null}
            {children}
          </ScrollView>
          {bottom && <View style={styles.footer}>{bottom}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Last, though drawn behind, so that the focus starts on the sheet. */}
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.scrim} />
    </Modal>
  );
}

function useEntrance() {
  const [translateY] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

function DiscardQuestion({ onKeep, onDiscard }: Record<'onKeep' | 'onDiscard', () => void>) {
  const { t } = useWords();
  return (
    <>
      <AppText role="alert" variant="strong">
        {t('common.discardTitle')}
      </AppText>
      <ButtonRow>
        <ActionButton variant="secondary" label={t('common.keepEditing')} onPress={onKeep} />
        <ActionButton variant="danger" label={t('common.discard')} onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  stage: { flex: 1, zIndex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingTop: space.between,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.sheet,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wideSheet: { borderRadius: radius.sheet, boxShadow: palette.floatingShadow },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.between, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.between },
}));
