import { MAX_VEHICLES } from '@carpool/contract/drivers/schemas';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/segmented';
import { DocumentsTab } from './documents-tab';
import { DriversOnly } from './drivers-only';
import { PublishButton } from './first-steps';
import { useLiveDocuments, useVehicles } from './queries';
import type { Tab } from './screens';
import { TripsTab } from './trips-tab';
import { VehiclesTab } from './vehicles-tab';
import { useT } from './words';

const TABS: Tab[] = ['documents', 'vehicles', 'trips'];

function DriverArea({ route, navigation }: ScreenProps<'IDrive'>): ReactNode {
  const t = useT();
  const tab = TABS.find((each) => each === route.params?.tab) ?? 'trips';
  const roomForVehicle = (useVehicles().data?.length ?? 0) < MAX_VEHICLES;
  useLiveDocuments();

  const parts: Record<Tab, { content: ReactNode; footer?: ReactNode }> = {
    documents: { content: <DocumentsTab /> },
    vehicles: {
      content: <VehiclesTab />,
      footer: roomForVehicle && (
        <Button
          icon="plus"
          label={t('addVehicle')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      ),
    },
    trips: { content: <TripsTab />, footer: <PublishButton /> },
  };
  return (
    <Screen
      title={t('iDrive')}
      fill={tab === 'trips'}
      footer={parts[tab].footer}
      pinned={
        <Tabs
          label={t('iDrive')}
          value={tab}
          options={TABS.map((value) => ({ value, label: t(value) }))}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      }
    >
      {parts[tab].content}
    </Screen>
  );
}

export function IDriveScreen(props: ScreenProps<'IDrive'>): ReactNode {
  return (
    <DriversOnly>
      <DriverArea {...props} />
    </DriversOnly>
  );
}
