import {
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
  type AdminPlace,
} from '@carpool/contract/places/admin-schemas';
import { Button, FileButton, Image, SimpleGrid, Stack } from '@mantine/core';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, FILE_TIMEOUT_MS } from '../../api/client';
import { withinSize } from '../../api/file-size';
import { Board } from '../../ui/board';
import { ConfirmButton } from '../../ui/confirm-button';
import { Caption } from '../../ui/links';
import { useAction } from '../../ui/use-action';

export function PlacePhotos({ place: { id, photos, photoIds } }: { place: AdminPlace }): ReactNode {
  const { t } = useTranslation('places');
  const forgetFiles = useRef<() => void>(null);
  const add = useAction(async (files: File[]) => {
    for (const file of files) {
      await api.addPlacePhoto({
        params: { id },
        file: withinSize(file, MAX_PHOTO_BYTES),
        timeoutMs: FILE_TIMEOUT_MS,
      });
    }
  }, t('photos.added'));

  function upload(files: File[]): void {
    if (files.length > 0) add.mutate(files);
    forgetFiles.current?.();
  }

  return (
    <Board
      title={t('photos.title')}
      action={
        <FileButton
          multiple
          accept="image/jpeg,image/png,image/webp"
          resetRef={forgetFiles}
          onChange={upload}
        >
          {(opener) => (
            <Button
              {...opener}
              variant="default"
              size="compact-sm"
              disabled={photos.length >= MAX_PHOTOS}
              loading={add.isPending}
            >
              {t('photos.add')}
            </Button>
          )}
        </FileButton>
      }
    >
      <Caption>
        {t('photos.hint', { max: MAX_PHOTOS, megabytes: MAX_PHOTO_BYTES / 2 ** 20 })}
      </Caption>
      {photos.length > 0 && (
        <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs">
          {photoIds.map((photoId, index) => (
            <Stack key={photoId} gap={2}>
              <Image
                src={`${photos[index]}?size=small`}
                alt={t('photos.alt', { number: index + 1 })}
                h={88}
                radius={3}
              />
              <ConfirmButton
                {...t('photos.remove', { returnObjects: true })}
                variant="subtle"
                size="compact-sm"
                action={() => api.removePlacePhoto({ params: { id, photoId } })}
              />
            </Stack>
          ))}
        </SimpleGrid>
      )}
    </Board>
  );
}
