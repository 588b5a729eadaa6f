import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export const TYPING_PAUSE_MS = 200;
export const MAX_SEARCH_LENGTH = 120;

interface Props {
  label: string;
  initial: string;
  onSearch: (text: string) => void;
}

export function SearchField({ label, initial, onSearch }: Props): ReactNode {
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      flex="1 1 16rem"
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<IconSearch size={18} />}
      defaultValue={initial}
      onChange={(event) => search(event.currentTarget.value)}
    />
  );
}
