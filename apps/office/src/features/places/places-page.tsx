import { COUNTRIES } from '@carpool/rules/country';
import { CATEGORIES } from '@carpool/rules/place';
import { Button, Grid, Group, NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePages } from '../../api/hooks';
import { useAddressText } from '../../ui/address-state';
import { Page } from '../../ui/page';
import { SearchField } from '../../ui/search-field';
import { useTabs } from '../../ui/use-tabs';
import { Duplicates } from './duplicates';
import { PlacesMap } from './places-map';
import { PlacesTable } from './places-table';

const TABS = ['open', 'closed', 'duplicates'] as const;

function Browser({ closed }: { closed: boolean }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const [q, setQ] = useAddressText('q');
  const [categoryText, setCategory] = useAddressText('category');
  const [countryText, setCountry] = useAddressText('country');
  const category = CATEGORIES.find((option) => option === categoryText);
  const country = COUNTRIES.find((option) => option === countryText);
  const pages = usePages('adminPlaces', { q, category, country, closed });
  return (
    <>
      <Group gap="sm">
        <SearchField label={t('search')} initial={q} onSearch={setQ} />
        <NativeSelect
          aria-label={t('fields.category')}
          data={[
            { value: '', label: t('allCategories') },
            ...CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
          ]}
          value={categoryText}
          onChange={(event) => setCategory(event.currentTarget.value)}
        />
        <NativeSelect
          aria-label={t('common:phone.country')}
          data={[
            { value: '', label: t('bothCountries') },
            ...COUNTRIES.map((value) => ({ value, label: t(`common:countries.${value}`) })),
          ]}
          value={countryText}
          onChange={(event) => setCountry(event.currentTarget.value)}
        />
      </Group>
      <Grid>
        {!closed && (
          <Grid.Col span={{ base: 12, lg: 5 }} order={{ base: 1, lg: 2 }}>
            <PlacesMap
              category={category}
              found={q && !pages.isPlaceholderData ? pages.data : undefined}
            />
          </Grid.Col>
        )}
        <Grid.Col span={{ base: 12, lg: closed ? 12 : 7 }} order={{ base: 2, lg: 1 }}>
          <PlacesTable
            pages={pages}
            empty={t(q || category || country ? 'noMatch' : closed ? 'noneClosed' : 'empty')}
          />
        </Grid.Col>
      </Grid>
    </>
  );
}

export function PlacesPage(): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const [tab, tabs] = useTabs('tab', TABS, (option) => t(`tabs.${option}`));
  return (
    <Page
      title={t('common:sections.places')}
      lead={t('lead')}
      actions={
        <>
          {tabs}
          <Button component={Link} to="/places/new">
            {t('add')}
          </Button>
        </>
      }
    >
      {tab === 'duplicates' ? <Duplicates /> : <Browser closed={tab === 'closed'} />}
    </Page>
  );
}
