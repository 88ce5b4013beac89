import type { Day, Instant } from '@clinic-crm/core/model';
import { formatClock, HOUR_MS, shiftDay, toInstant, zoneOf } from '@clinic-crm/core/time';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow, ConfirmSheet, MomentField } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import { useDirectory, useSyncEngine } from '@/hooks/sync';
import { useWords } from '@/i18n';

const OPENING_TIME = '09:00';

const SHORTCUTS = [
  ['leads.today', 0],
  ['leads.tomorrow', 1],
  ['leads.inAWeek', 7],
] as const;

interface DueTimeSheetProps {
  title: string;
  message: string;
  label: string;
  confirmLabel: string;
  /** Tomorrow morning unless given. */
  initial?: Instant | null;
  onConfirm: (at: Instant) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a time on the clinic's clock: an appointment's, or a reminder's. */
export function DueTimeSheet({ label, initial, onConfirm, children, ...sheet }: DueTimeSheetProps) {
  const { t } = useWords();
  const { timeZone } = useDirectory().clinic;
  const now = useSyncEngine().now();
  const { busy, failure, run } = useAction(onConfirm);
  const zone = zoneOf(timeZone);
  const today = zone.dayOf(now);
  const momentOn = (day: Day, clock: string) =>
    toInstant(zone.fromWall(Date.parse(`${day}T${clock}Z`)));

  const [at, setAt] = useState<Instant | undefined>(
    initial ?? momentOn(shiftDay(today, 1), OPENING_TIME)
  );
  const [tried, setTried] = useState(false);
  const moveTo = (day: Day) => {
    const sameTime = momentOn(day, at ? formatClock(at, timeZone) : OPENING_TIME);
    const nextHour = toInstant(Math.ceil(Date.parse(now) / HOUR_MS) * HOUR_MS);
    setAt(sameTime < now && zone.dayOf(nextHour) === day ? nextHour : sameTime);
  };
  const confirm = () => (at ? run(at) : setTried(true));

  return (
    <ConfirmSheet visible busy={busy} error={failure} onConfirm={confirm} {...sheet}>
      {children}
      <ChipRow wrap>
        {SHORTCUTS.map(([words, days]) => {
          const day = shiftDay(today, days);
          return (
            <Chip
              key={days}
              label={t(words)}
              selected={at !== undefined && zone.dayOf(at) === day}
              onPress={() => moveTo(day)}
            />
          );
        })}
      </ChipRow>
      <MomentField
        label={label}
        timeZone={timeZone}
        value={at}
        onChange={setAt}
        hint={at && at < now ? t('leads.timePassed') : undefined}
        error={tried && !at ? t('leads.timeIncomplete') : undefined}
      />
    </ConfirmSheet>
  );
}
