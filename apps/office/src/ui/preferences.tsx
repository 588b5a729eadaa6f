import { LANGUAGES } from '@carpool/rules/language';
import { ActionIcon, Group, useMantineColorScheme } from '@mantine/core';
import { IconMoon, IconSun } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, currentLanguage } from '../i18n/i18n';
import { Choice } from './choice';
import { useScheme } from './palette';

const NAMES = { fr: 'Français', en: 'English' };

export function Preferences(): ReactNode {
  const { t } = useTranslation();
  const { setColorScheme } = useMantineColorScheme();
  const other = useScheme() === 'dark' ? 'light' : 'dark';
  return (
    <Group gap={4}>
      <Choice
        label={t('language')}
        options={LANGUAGES}
        labelOf={(language) => NAMES[language]}
        value={currentLanguage()}
        onChange={chooseLanguage}
      />
      <ActionIcon
        variant="subtle"
        size="lg"
        aria-label={t(`theme.${other}`)}
        onClick={() => setColorScheme(other)}
      >
        {other === 'dark' ? <IconMoon size={20} /> : <IconSun size={20} />}
      </ActionIcon>
    </Group>
  );
}
