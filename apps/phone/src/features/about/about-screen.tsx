import { MAP_CREDITS } from '@carpool/geodata/credits';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Board } from '../../ui/board';
import { Icon } from '../../ui/icon';
import { Logo } from '../../ui/logo';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { follow } from '../../ui/toast';
import { ContactForm } from './contact-form';
import { SocialLinks } from './social-links';
import { useT } from './words';

export function AboutScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('title')}>
      <Board paint="coral">
        <Stack row>
          <Logo height={72} />
          <Stack grow gap="none">
            <Text variant="display" maxFontSizeMultiplier={1}>
              En Route
            </Text>
            <Text variant="label">
              {t('version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </Stack>
        </Stack>
        <Text variant="caption">{t('purpose')}</Text>
      </Board>
      <SocialLinks />
      <ContactForm />
      <Section title={t('credits')}>
        <Board flush>
          {MAP_CREDITS.map(({ name, licence, url }) => (
            <Row
              key={name}
              role="link"
              title={name}
              detail={licence}
              after={<Icon name="external" size={18} color="textMuted" />}
              onPress={() => follow(url)}
            />
          ))}
        </Board>
      </Section>
    </Screen>
  );
}
