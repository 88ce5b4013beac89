import { View } from 'react-native';

import { useWords } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './Tappable';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

/** Stands where content would be, and says what to do next. */
export function StateMessage({ icon, title, message, action, secondaryAction }: StateMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} size={34} tone="accent" />
      </View>
      <AppText variant="heading" center>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" center>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <ActionButton {...action} />}
        {secondaryAction && <ActionButton variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

export function FailureMessage({ onRetry, message }: { onRetry: () => unknown; message?: string }) {
  const { t } = useWords();
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={t('common.failureTitle')}
      message={message ?? t('common.failureMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = themedStyles(palette => ({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.gutter,
  },
  halo: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.panel,
    boxShadow: palette.shadow,
  },
  actions: { gap: space.sm, marginTop: space.between },
}));
