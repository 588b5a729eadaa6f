import type { ReactNode } from 'react';
import { useLanguageChoice, type LanguageChoice } from '../../i18n/language';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { useThemeChoice } from '../../ui/theme';
import { DrivingSettings } from '../driving/parts';
import { AccountCard } from './account-card';
import { useT } from './words';
import { YourData } from './your-data';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('title')}>
      <AccountCard />
      <Section title={t('display')}>
        <Segmented<LanguageChoice>
          label={t('language')}
          // Each language names itself, so that it can be found from the other.
          options={[
            { value: 'system', label: t('system') },
            { value: 'fr', label: 'Français' },
            { value: 'en', label: 'English' },
          ]}
          value={useLanguageChoice().choice}
          onChange={(choice) => useLanguageChoice.setState({ choice })}
        />
        <Segmented
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={useThemeChoice().choice}
          onChange={(choice) => useThemeChoice.setState({ choice })}
        />
      </Section>
      <DrivingSettings />
      <YourData />
    </Screen>
  );
}
