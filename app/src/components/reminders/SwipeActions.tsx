import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { AppText, Icon } from '@/components/common';
import { useWords } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

// The library's types leave out the two children that it requires.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- merging needs the same parameter
  interface IPropsSwipeRow<T> {
    children: [hidden: ReactNode, visible: ReactNode];
  }
}

/** How far a row slides, and how far it must go to count. */
const REACH = 150;
const COMMIT = 90;

interface SwipeActionsProps {
  onComplete: () => void;
  onSnooze: () => void;
  /** Lets the list hold still under a finger that is moving sideways. */
  setScrollEnabled: (enabled: boolean) => void;
  children: ReactNode;
}

function Cues() {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={[styles.cue, styles.doneCue]}>
        <Icon name="checkmark" tone="onButton" />
        <AppText variant="label" tone="onButton">
          {t('reminders.done')}
        </AppText>
      </View>
      <View aria-hidden style={[styles.cue, styles.snoozeCue]}>
        <Icon name="alarm-outline" tone="warning" />
        <AppText variant="label" tone="warning">
          {t('reminders.snooze')}
        </AppText>
      </View>
    </>
  );
}

/** Swipe right for done, left to snooze. */
export function SwipeActions({
  onComplete,
  onSnooze,
  setScrollEnabled,
  children,
}: SwipeActionsProps) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const [showsCues, setShowsCues] = useState(false);
  return (
    <SwipeRow
      stopLeftSwipe={REACH}
      stopRightSwipe={-REACH}
      directionalDistanceChangeThreshold={10}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      useNativeDriver={Platform.OS !== 'web'}
      setScrollEnabled={setScrollEnabled}
      swipeGestureBegan={() => {
        setIsSwiping(true);
        setShowsCues(true);
      }}
      onRowClose={() => setIsSwiping(false)}
      swipeGestureEnded={(_, { translateX }) => {
        if (translateX > COMMIT) onComplete();
        if (translateX < -COMMIT) onSnooze();
      }}
      style={styles.track}
    >
      {/* Cards are translucent, so the cues wait beside the row and the layer under it is empty. */}
      <View />
      <View style={[styles.row, isSwiping && styles.untouchable]}>
        {children}
        {showsCues && <Cues />}
      </View>
    </SwipeRow>
  );
}

const useStyles = themedStyles(palette => ({
  track: { overflow: 'hidden', userSelect: 'none' },
  row: { paddingHorizontal: space.gutter, paddingVertical: space.between / 2 },
  // Letting go of a mouse would otherwise click whatever it had been dragging.
  untouchable: { pointerEvents: 'none' },
  cue: {
    position: 'absolute',
    top: space.between / 2,
    bottom: space.between / 2,
    width: REACH - space.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  doneCue: { right: '100%', backgroundColor: palette.button },
  snoozeCue: { left: '100%', borderWidth: 1, borderColor: palette.warning },
}));
