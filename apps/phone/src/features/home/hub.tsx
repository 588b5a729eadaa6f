import type { ReactNode } from 'react';
import { useUser } from '../../api/session';
import { useNavigation } from '../../ui/navigation';
import { Stack } from '../../ui/stack';
import { DrivingToggle } from '../driving/parts';
import { FORECOURT, SHARED_CAR } from './pictures';
import { CategoryChip, SignTile, Tile } from './tiles';
import { useT } from './words';

const CHIPS = [
  { category: 'car_wash', icon: 'wash', paint: 'lagoon' },
  { category: 'gas', icon: 'gas', paint: 'coral' },
  { category: 'garage', icon: 'garage', paint: 'sun' },
  { category: 'other', icon: 'shop', paint: 'wall' },
] as const;

/** Everywhere that Home leads. */
export function Hub(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const isManager = useUser()?.roles.includes('manager');
  return (
    <>
      {isManager && (
        <Tile
          label={t('stationArea')}
          hint={t('stationAreaHint')}
          icon="shop"
          paint="coral"
          onPress={() => navigation.navigate('StationArea')}
        />
      )}
      <SignTile
        label={t('fuel')}
        hint={t('fuelHint')}
        picture={FORECOURT}
        paint="sun"
        onPress={() => navigation.navigate('Places', { category: 'fuel' })}
      />
      <Stack row wrap gap="sm" align="stretch">
        {CHIPS.map(({ category, ...look }) => (
          <CategoryChip
            key={category}
            label={t(category)}
            {...look}
            onPress={() => navigation.navigate('Places', { category })}
          />
        ))}
      </Stack>
      <SignTile
        label={t('carpool')}
        hint={t('carpoolHint')}
        picture={SHARED_CAR}
        paint="lagoon"
        onPress={() => navigation.navigate('CarpoolSearch')}
      />
      <DrivingToggle />
      <Tile
        label={t('iDrive')}
        hint={t('iDriveHint')}
        icon="wheel"
        paint="coral"
        onPress={() => navigation.navigate('IDrive')}
      />
      <Tile
        label={t('myBookings')}
        hint={t('myBookingsHint')}
        icon="ticket"
        paint="lagoon"
        onPress={() => navigation.navigate('MyBookings')}
      />
      <Tile
        label={t('about')}
        hint={t('aboutHint')}
        icon="info"
        paint="sun"
        onPress={() => navigation.navigate('About')}
      />
    </>
  );
}
