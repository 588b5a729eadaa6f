import type { SearchEntry } from '@carpool/rules/place-search';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReply } from '../../api/hooks';
import { currentLanguage } from '../../i18n/i18n';
import { MAX_SEARCH_LENGTH, TYPING_PAUSE_MS } from '../search-field';
import { useMap } from './map-context';

const labelOf = ({ name, city }: SearchEntry): string =>
  city && city !== name ? `${name}, ${city}` : name;

export function TownSearch(): ReactNode {
  const { t } = useTranslation();
  const map = useMap();
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed, TYPING_PAUSE_MS);
  const found = useReply(
    'searchPlaces',
    { query: { q, language: currentLanguage() } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const entries = (q && found.data?.items) || [];

  function show(index: string | null): void {
    const entry = index && entries[Number(index)];
    if (entry) map.jumpTo({ center: entry, zoom: entry.kind === 'city' ? 12 : 15 });
  }

  return (
    <Select
      aria-label={t('map.goTo')}
      placeholder={t('map.goTo')}
      pos="absolute"
      top="10px"
      left="10px"
      w="min(16rem, 100% - 68px)"
      searchable
      selectFirstOptionOnChange
      maxLength={MAX_SEARCH_LENGTH}
      data={entries.map((entry, index) => ({ value: String(index), label: labelOf(entry) }))}
      filter={({ options }) => options}
      value={null}
      searchValue={typed}
      onSearchChange={setTyped}
      onChange={show}
    />
  );
}
