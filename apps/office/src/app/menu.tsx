import type { User } from '@carpool/contract/accounts/schemas';
import { Box, Divider, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useWaiting } from '../features/overview/queries';
import { SignOutButton } from '../features/sign-in/sign-out-button';
import { formatNumber, nameOfPerson } from '../i18n/format';
import { Plate } from '../ui/plate';
import { Preferences } from '../ui/preferences';
import classes from './frame.module.css';
import { SECTIONS } from './sections';

export function Menu({ me, onChoose }: { me: User; onChoose?: () => void }): ReactNode {
  const { t } = useTranslation();
  const waiting = useWaiting().data;
  return (
    <Stack justify="space-between" h="100%" p="xs">
      <Stack component="nav" aria-label={t('menu')} gap={2}>
        {SECTIONS.map(({ name, path, icon: Icon, queue }) => {
          const count = (queue && waiting?.[queue]) ?? 0;
          return (
            <NavLink
              key={name}
              to={path}
              end={path === '/'}
              className={classes.link}
              onClick={onChoose}
            >
              <Icon size={20} stroke={2.25} />
              <Box component="span" flex={1}>
                {t(`sections.${name}`)}
              </Box>
              {count > 0 && <Plate paint="sun">{formatNumber(count)}</Plate>}
            </NavLink>
          );
        })}
      </Stack>
      <Stack gap="xs">
        <Divider />
        <Preferences />
        <Text size="xs" c="dimmed" ta="center" truncate>
          {nameOfPerson(me)}
        </Text>
        <SignOutButton />
      </Stack>
    </Stack>
  );
}
