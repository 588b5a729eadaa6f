import { Box, Table, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Pages } from '../api/hooks';
import { Empty, Loaded, ShowMore } from './states';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** Left out on a narrow screen. */
  wide?: boolean;
  /** Holds buttons, so its title is for screen readers only. */
  actions?: boolean;
}

interface Props<Row> {
  label: string;
  columns: Column<Row>[];
  keyOf: (row: Row, index: number) => string | number;
}

export function DataTable<Row>({
  label,
  columns,
  keyOf,
  rows,
}: Props<Row> & { rows: Row[] }): ReactNode {
  return (
    <Box
      role="group"
      aria-label={label}
      tabIndex={0}
      pos="relative"
      style={{ overflowX: 'auto', outlineOffset: -3 }}
    >
      <Table aria-label={label}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ title, wide, actions }) => (
              <Table.Th key={title} scope="col" visibleFrom={wide ? 'sm' : undefined}>
                {actions ? <VisuallyHidden>{title}</VisuallyHidden> : title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={keyOf(row, index)}>
              {columns.map(({ title, cell, wide, actions }) => (
                <Table.Td
                  key={title}
                  visibleFrom={wide ? 'sm' : undefined}
                  ta={actions ? 'right' : undefined}
                >
                  {cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Box>
  );
}

export function PagedTable<Row>({
  pages,
  empty,
  ...table
}: Props<Row> & { pages: Pages<Row>; empty: string }): ReactNode {
  return (
    <>
      <Loaded query={pages}>
        {(rows) =>
          rows.length > 0 ? <DataTable rows={rows} {...table} /> : <Empty>{empty}</Empty>
        }
      </Loaded>
      <ShowMore pages={pages} />
    </>
  );
}
