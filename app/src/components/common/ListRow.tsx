import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  tone?: 'danger';
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps) {
  const { title, detail, icon, leading, value, trailing, tone, onPress } = props;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} tone={tone ?? 'accent'} />}
      <View style={styles.texts}>
        <AppText variant="body" weight="medium" tone={tone}>
          {title}
        </AppText>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
      </View>
      {value ? (
        <AppText tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable role="button" onPress={onPress} style={styles.row}>
      {content}
      {!tone && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, minWidth: 0 },
  value: { maxWidth: '45%' },
});
