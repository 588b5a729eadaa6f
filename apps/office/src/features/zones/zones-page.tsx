import type { Zone } from '@carpool/contract/zones/schemas';
import { ZONE_SOURCES } from '@carpool/rules/speed-zone';
import { Box, Button, Grid, Group, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../ui/board';
import { MapView, type View } from '../../ui/map/map-view';
import { Page } from '../../ui/page';
import { formatPosition } from '../../ui/position-text';
import { Loaded } from '../../ui/states';
import { Crosshair } from './crosshair';
import { IMPORTED_FROM_ZOOM, useZonesIn } from './queries';
import { ZoneDrawing } from './zone-drawing';
import { ZoneEditor } from './zone-editor';
import { SOURCE_COLOURS, ZoneLayers } from './zone-layers';
import { ZoneList } from './zone-list';
import { blankZone, problemsOf, valuesOf, type ZoneValues } from './zone-values';

function Legend({ view }: { view?: View }): ReactNode {
  const { t } = useTranslation('zones');
  return (
    <Group mt="xs" fz="xs" style={{ gap: '0 1rem' }}>
      {ZONE_SOURCES.map((source) => (
        <Group key={source} gap={6}>
          <Box w={20} h={4} bg={`var(--${SOURCE_COLOURS[source]})`} />
          {t(`sources.${source}`)}
        </Group>
      ))}
      {view && view.zoom < IMPORTED_FROM_ZOOM && (
        <Text size="xs" c="dimmed">
          {t('zoomIn')}
        </Text>
      )}
    </Group>
  );
}

export function ZonesPage(): ReactNode {
  const { t } = useTranslation(['zones', 'common']);
  const [view, setView] = useState<View>();
  const [editing, setEditing] = useState<{ zone?: Zone }>();
  const form = useForm<ZoneValues>({ initialValues: blankZone('Polygon'), validate: problemsOf });
  const zones = useZonesIn(view);
  const others = useMemo(
    () => zones.data?.filter(({ id }) => id !== editing?.zone?.id) ?? [],
    [zones.data, editing],
  );
  const { shape, points } = form.values;

  function start(values: ZoneValues, zone?: Zone): void {
    form.setInitialValues(values);
    form.reset();
    setEditing({ zone });
  }
  const edit = (zone: Zone): void => start(valuesOf(zone), zone);

  return (
    <Page
      title={t('common:sections.zones')}
      lead={t('lead')}
      actions={
        <>
          <Button
            variant="default"
            disabled={!!editing}
            onClick={() => start(blankZone('LineString'))}
          >
            {t('draw.LineString')}
          </Button>
          <Button disabled={!!editing} onClick={() => start(blankZone('Polygon'))}>
            {t('draw.Polygon')}
          </Button>
        </>
      }
    >
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }}>
          <MapView h={{ base: 320, md: 'max(20rem, 100dvh - 13rem)' }} onView={setView}>
            <ZoneLayers zones={others} onChoose={editing ? undefined : edit} />
            {editing && (
              <>
                <ZoneDrawing
                  shape={shape}
                  text={points}
                  onChange={(text) => form.setFieldValue('points', text)}
                />
                <Crosshair
                  onPoint={(point) =>
                    form.setFieldValue(
                      'points',
                      `${points.trim()}\n${formatPosition(point)}`.trim(),
                    )
                  }
                />
              </>
            )}
          </MapView>
          <Legend view={view} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          {editing ? (
            <ZoneEditor form={form} zone={editing.zone} onDone={() => setEditing(undefined)} />
          ) : (
            <Board flush title={t('inView')}>
              <Loaded query={zones}>{(found) => <ZoneList zones={found} onChoose={edit} />}</Loaded>
            </Board>
          )}
        </Grid.Col>
      </Grid>
    </Page>
  );
}
