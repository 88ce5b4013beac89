import { ActionButton } from '@/components/common';
import { useScreenNavigation } from '@/hooks/navigation';
import { useWords } from '@/i18n';

/** The way out of a screen that a link opened. */
export function LeaveLink({ label }: { label?: string }) {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  return (
    <ActionButton
      variant="plain"
      label={label ?? t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
