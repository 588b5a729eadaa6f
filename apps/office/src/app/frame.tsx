import type { User } from '@carpool/contract/accounts/schemas';
import { Box, Burger, Drawer, Group, Stack } from '@mantine/core';
import { useDidUpdate, useDisclosure, useNetwork } from '@mantine/hooks';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration, useLocation, useNavigation } from 'react-router';
import { useServiceInfo } from '../api/hooks';
import { Brand } from '../ui/brand';
import { Notice } from '../ui/plate';
import classes from './frame.module.css';
import { Menu } from './menu';

export function Frame({ me }: { me: User }): ReactNode {
  const { t } = useTranslation();
  const [opened, { open, close }] = useDisclosure();
  const { online } = useNetwork();
  const demo = useServiceInfo().data?.demo;
  const arriving = useNavigation().state === 'loading';
  const main = useRef<HTMLDivElement>(null);
  const focusPage = (): void => main.current?.focus({ preventScroll: true });
  useDidUpdate(focusPage, [useLocation().pathname]);

  return (
    <div className={classes.frame} aria-busy={arriving}>
      <button className={classes.skip} data-paint="sun" onClick={focusPage}>
        {t('skipMenu')}
      </button>
      <header className={classes.side}>
        <Group className={classes.fascia} data-paint="coral" justify="space-between" wrap="nowrap">
          <Brand />
          <Burger
            hiddenFrom="md"
            color="var(--onPaint)"
            aria-label={t('menu')}
            aria-expanded={opened}
            onClick={open}
          />
        </Group>
        <Box visibleFrom="md" flex={1}>
          <Menu me={me} />
        </Box>
      </header>
      <Drawer
        opened={opened}
        onClose={close}
        title={t('menu')}
        position="right"
        size="17rem"
        closeButtonProps={{ 'aria-label': t('close') }}
        styles={{ body: { padding: 0 } }}
      >
        <Menu me={me} onChoose={close} />
      </Drawer>
      <Stack component="main" ref={main} tabIndex={-1} gap={0} miw={0}>
        {demo && (
          <Box data-paint="sun" px="md" py={2} fz="xs" fw={700} ta="center">
            {t('demo')}
          </Box>
        )}
        <Stack className={classes.page}>
          {!online && <Notice>{t('offline')}</Notice>}
          <Outlet />
        </Stack>
      </Stack>
      {/* Every page that is opened directly has the same key. */}
      <ScrollRestoration getKey={({ key, pathname }) => key + pathname} />
    </div>
  );
}
