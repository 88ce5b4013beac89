import { describeMove } from '@clinic-crm/core/labels';
import { formatMoment } from '@clinic-crm/core/time';
import { View } from 'react-native';

import { AppText, Icon, Panel } from '@/components/common';
import { useNames } from '@/hooks/leads/useNames';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';
import type { VisibleInteraction } from '@/services/replica';
import { radius, space, themedStyles, usePalette } from '@/theme';

import { INTERACTION_ICONS } from './leadIcons';
import { PendingMark } from './LeadMarks';

export function HistoryEntry({ entry }: { entry: VisibleInteraction }) {
  const { terms, language } = useWords();
  const { timeZone } = useDirectory().clinic;
  const { memberName } = useNames();
  const palette = usePalette();
  const styles = useStyles();
  const { type, move } = entry;
  const text = move ? describeMove(move, timeZone, language) : entry.text;
  const byline = [formatMoment(entry.at, timeZone, language), memberName(entry.memberId)];
  return (
    <Panel label={terms.interaction[type]} style={styles.entry}>
      <View style={styles.disc}>
        <Icon
          name={INTERACTION_ICONS[type]}
          size={18}
          color={move ? palette.stage[move.to] : palette.accent}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText weight="bold">{terms.interaction[type]}</AppText>
          {entry.pending && <PendingMark />}
        </View>
        {text ? <AppText selectable>{text}</AppText> : null}
        <AppText variant="caption" tone="muted">
          {byline.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Panel>
  );
}

const useStyles = themedStyles(palette => ({
  entry: { flexDirection: 'row', gap: space.between, paddingVertical: space.between },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  texts: { flex: 1, minWidth: 0, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
