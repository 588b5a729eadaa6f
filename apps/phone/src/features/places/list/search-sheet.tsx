import { useState, type ReactNode } from 'react';
import { Field } from '../../../ui/field';
import { Sheet } from '../../../ui/sheet';
import type { PlacesParams } from './params';
import { Suggestions } from '../suggestions';
import { useT } from './words';

interface SearchSheetProps {
  onSearch: (params: PlacesParams) => void;
  onClose: () => void;
}

export function SearchSheet({ onSearch, onClose }: SearchSheetProps): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  function search(params: PlacesParams): void {
    onClose();
    onSearch(params);
  }
  return (
    <Sheet visible tall title={t('search')} onClose={onClose}>
      <Field
        autoFocus
        labelHidden
        label={t('searchLabel')}
        placeholder={t('searchLabel')}
        icon="search"
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={120}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => search({ query })}
      />
      {!!query.trim() && <Suggestions query={query} onSearch={search} onLeave={onClose} />}
    </Sheet>
  );
}
