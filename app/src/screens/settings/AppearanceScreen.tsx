import { AppText, ScreenFrame, ScreenScroll, SegmentedControl } from '@/components/common';
import type { ScreenProps } from '@/constants/routes';
import { useAppearance } from '@/hooks/session';
import { useWords } from '@/i18n';
import { APPEARANCES } from '@/theme';

export function AppearanceScreen({ navigation }: ScreenProps<'Appearance'>) {
  const { t } = useWords();
  const { appearance, setAppearance } = useAppearance();
  return (
    <ScreenFrame title={t('settings.appearance')} onBack={() => navigation.goBack()}>
      <ScreenScroll>
        <SegmentedControl
          label={t('settings.theme')}
          showLabel
          options={APPEARANCES.map(value => ({ value, label: t(`settings.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
        <AppText tone="muted">{t('settings.appearanceHint')}</AppText>
      </ScreenScroll>
    </ScreenFrame>
  );
}
