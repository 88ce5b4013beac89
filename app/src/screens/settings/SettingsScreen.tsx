import {
  InitialsBadge,
  ListRow,
  Panel,
  ScreenFrame,
  ScreenScroll,
  SectionHeading,
} from '@/components/common';
import { SyncStatusLine } from '@/components/sync';
import type { ScreenProps } from '@/constants/routes';
import { useAppearance, useMembership } from '@/hooks/session';
import { useDirectory } from '@/hooks/sync';
import { useWords } from '@/i18n';

const ADMIN_SECTIONS = [
  {
    title: 'settings.clinic',
    rows: [
      ['Team', 'settings.team', 'people-outline'],
      ['Exams', 'settings.exams', 'flask-outline'],
      ['LossReasons', 'settings.lossReasons', 'close-circle-outline'],
      ['ClinicDetails', 'settings.clinicDetails', 'business-outline'],
    ],
  },
  {
    title: 'settings.data',
    rows: [
      ['Integrations', 'settings.integrations', 'logo-whatsapp'],
      ['Import', 'settings.import', 'cloud-upload-outline'],
      ['Export', 'settings.export', 'share-outline'],
      ['Privacy', 'settings.privacy', 'shield-checkmark-outline'],
    ],
  },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useWords();
  const { me } = useDirectory();
  const { appearance } = useAppearance();
  const sections = useMembership().role === 'admin' ? ADMIN_SECTIONS : [];
  return (
    <ScreenFrame title={t('shell.tabSettings')} subtitle={<SyncStatusLine />}>
      <ScreenScroll>
        <Panel variant="list">
          <ListRow
            leading={<InitialsBadge name={me.name} />}
            title={t('settings.profile')}
            detail={me.name}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            icon="contrast-outline"
            title={t('settings.appearance')}
            value={t(`settings.${appearance}`)}
            onPress={() => navigation.navigate('Appearance')}
          />
        </Panel>
        {sections.flatMap(({ title, rows }) => [
          <SectionHeading key={title} title={t(title)} />,
          <Panel key={`${title} rows`} variant="list">
            {rows.map(([screen, label, icon]) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(label)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Panel>,
        ])}
      </ScreenScroll>
    </ScreenFrame>
  );
}
