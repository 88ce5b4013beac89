import type { FigureKey } from '@clinic-crm/core/dashboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BottomSheet, Panel, RoundButton } from '@/components/common';
import { useFigureWords } from '@/hooks/dashboard/useFigureWords';
import { space } from '@/theme';

interface HowCountedProps {
  title: string;
  figures: FigureKey[];
  /** A line under a figure's name, such as its value now and before. */
  notes?: Partial<Record<FigureKey, string>>;
}

/** The button that opens each figure's one-sentence definition. */
export function HowCounted({ title, figures, notes }: HowCountedProps) {
  const { t, words } = useFigureWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.button}>
      <RoundButton
        variant="plain"
        icon="information-circle-outline"
        label={t('dashboard.howCountedFor', { figure: title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet visible title={t('dashboard.howCounted')} onClose={() => setIsOpen(false)}>
          {figures.map(key => (
            <View key={key} tabIndex={0}>
              <AppText variant="strong">{words.figure[key]}</AppText>
              {notes?.[key] ? <AppText variant="label">{notes[key]}</AppText> : null}
              <AppText tone="muted">{words.counted[key]}</AppText>
            </View>
          ))}
        </BottomSheet>
      )}
    </View>
  );
}

interface FigurePanelProps {
  figure: FigureKey;
  /** The figure's own name unless given. */
  title?: string;
  alsoExplains?: FigureKey[];
  children: ReactNode;
}

export function FigurePanel({ figure, title, alsoExplains = [], children }: FigurePanelProps) {
  const { words } = useFigureWords();
  const name = title ?? words.figure[figure];
  return (
    <Panel
      title={name}
      label={name}
      action={<HowCounted title={name} figures={[figure, ...alsoExplains]} />}
    >
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -space.between } });
