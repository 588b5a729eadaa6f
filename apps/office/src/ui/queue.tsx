import { Box, Grid, Stack } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QUEUE_REFRESH_MS, type Pages } from '../api/hooks';
import { Board } from './board';
import { ListRow, type RowSummary } from './list-row';
import { Empty, Loaded, ShowMore } from './states';

interface Props<Row> {
  pages: Pages<Row>;
  empty: string;
  summarise: (row: Row) => RowSummary;
  /** Shown until a row is chosen, where merely opening one has an effect. */
  prompt?: string;
  children: (row: Row) => ReactNode;
}

/** A list beside its open item. When that item leaves the list, the next one opens. */
export function Queue<Row extends { id: string }>({
  pages,
  empty,
  summarise,
  prompt,
  children,
}: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const rows = pages.data ?? [];
  const open = rows.find(({ id }) => id === chosenId) ?? (prompt ? undefined : rows[0]);
  const detail = useRef<HTMLDivElement>(null);
  const held = useRef(false);
  useInterval(() => void pages.refetch({ cancelRefetch: false }), QUEUE_REFRESH_MS, {
    autoInvoke: true,
  });

  // The pressed button goes with its item; without this a keyboard would start again from the top.
  useEffect(() => {
    if (held.current && document.activeElement === document.body) detail.current?.focus();
  }, [open?.id]);

  function choose(id: string): void {
    setChosenId(id);
    detail.current?.focus();
  }

  return (
    <Loaded query={pages}>
      {() =>
        rows.length === 0 ? (
          <Board flush>
            <Empty>{empty}</Empty>
          </Board>
        ) : (
          <Grid>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <Board flush>
                <Stack
                  gap={0}
                  mah={{ base: 190, md: 'calc(100dvh - 13rem)' }}
                  style={{ overflowY: 'auto' }}
                >
                  {rows.map((row) => (
                    <ListRow
                      key={row.id}
                      {...summarise(row)}
                      current={row === open}
                      onClick={() => choose(row.id)}
                    />
                  ))}
                  <ShowMore pages={pages} />
                </Stack>
              </Board>
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <div
                ref={detail}
                role="group"
                aria-label={t('openItem')}
                tabIndex={-1}
                onFocus={() => (held.current = true)}
              >
                {open ? <Box key={open.id}>{children(open)}</Box> : <Empty>{prompt}</Empty>}
              </div>
            </Grid.Col>
          </Grid>
        )
      }
    </Loaded>
  );
}
