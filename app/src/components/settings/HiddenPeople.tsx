import type { HeldPerson } from '@clinic-crm/core/accounts';
import { formatPhone } from '@clinic-crm/core/phones';

import { ListRow, Panel } from '@/components/common';
import { useWords } from '@/i18n';

interface HiddenPeopleProps {
  people: HeldPerson[];
  onOpen: (leadId: string) => void;
}

/** Matches that only the server knows of, each with the reason why. */
export function HiddenPeople({ people, onOpen }: HiddenPeopleProps) {
  const { t } = useWords();
  return (
    <Panel variant="list">
      {people.map(({ id, name, phone, deleted }) => (
        <ListRow
          key={id}
          icon={deleted ? 'trash-outline' : 'git-merge-outline'}
          title={name}
          detail={[formatPhone(phone), t(deleted ? 'settings.deleted' : 'settings.hadNumber')]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen(id)}
        />
      ))}
    </Panel>
  );
}
