import { StyleSheet, View } from 'react-native';

import { ListRow, RoundButton, type IconName } from '@/components/common';
import { useWords } from '@/i18n';

interface EntryRowProps {
  name: string;
  onRename: () => void;
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** An entry of one of the clinic's own lists. */
export function EntryRow({ name, onRename, action }: EntryRowProps) {
  const { t } = useWords();
  return (
    <ListRow
      title={name}
      trailing={
        <View style={styles.buttons}>
          <RoundButton
            variant="plain"
            icon="create-outline"
            label={t('settings.rename', { name })}
            onPress={onRename}
          />
          {action && <RoundButton variant="plain" {...action} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
