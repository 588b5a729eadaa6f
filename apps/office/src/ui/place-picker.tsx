import type { AdminPlace } from '@carpool/contract/places/admin-schemas';
import { Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReply } from '../api/hooks';
import { nameOfPlace, whereIs } from '../i18n/format';
import { MAX_SEARCH_LENGTH, TYPING_PAUSE_MS } from './search-field';

interface Props {
  label: string;
  value?: AdminPlace | null;
  error?: ReactNode;
  exceptId?: string;
  onChange: (place: AdminPlace | null) => void;
}

const labelOf = (place: AdminPlace): string => `${nameOfPlace(place)} (${whereIs(place)})`;

export function PlacePicker({ label, value, error, exceptId, onChange }: Props): ReactNode {
  const { t } = useTranslation('places');
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(
    value && typed === labelOf(value) ? '' : typed.slice(0, MAX_SEARCH_LENGTH),
    TYPING_PAUSE_MS,
  );
  const found = useReply(
    'adminPlaces',
    { query: { q, limit: 20 } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const others = ((q && found.data?.items) || []).filter(
    ({ id }) => id !== exceptId && id !== value?.id,
  );
  const places = value ? [value, ...others] : others;
  return (
    <Select
      label={label}
      placeholder={t('search')}
      error={error}
      searchable
      allowDeselect={false}
      nothingFoundMessage={q && !found.isFetching ? t('noMatch') : undefined}
      data={places.map((place) => ({ value: place.id, label: labelOf(place) }))}
      filter={({ options }) => options}
      value={value?.id ?? null}
      searchValue={typed}
      onSearchChange={setTyped}
      onChange={(chosen) => onChange(places.find(({ id }) => id === chosen) ?? null)}
    />
  );
}
