import { StateMessage } from '@/components/common';
import { useScreenNavigation } from '@/hooks/navigation';
import { useWords } from '@/i18n';

/** In place of a lead that is not on this device. `mergedInto` is the one that absorbed it. */
export function LeadGone({ mergedInto }: { mergedInto?: string | null }) {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  return mergedInto ? (
    <StateMessage
      icon="git-merge-outline"
      title={t('leads.goneMerged')}
      action={{
        label: t('leads.openMerged'),
        onPress: () => navigation.replace('LeadDetail', { leadId: mergedInto }),
      }}
    />
  ) : (
    <StateMessage
      icon="person-remove-outline"
      title={t('leads.gone')}
      message={t('leads.goneMessage')}
      action={{ label: t('leads.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
