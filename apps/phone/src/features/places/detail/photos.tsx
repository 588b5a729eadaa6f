import type { PhotoSize } from '@carpool/contract/places/schemas';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useOnline } from '../../../api/online';
import { serverUrl } from '../../../platform/server-address';
import { Board, PressableBoard } from '../../../ui/board';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space, useTheme } from '../../../ui/theme';
import { useT } from './words';

function Photo({ path, size, label }: { path: string; size: PhotoSize; label: string }): ReactNode {
  const t = useT();
  const backgroundColor = useTheme().colors.rule;
  const [failed, setFailed] = useState(false);
  return failed ? (
    <Stack justify="center" style={[styles.photo, styles.failed]}>
      <Text variant="caption" color="textMuted" center>
        {t('photoFailed')}
      </Text>
    </Stack>
  ) : (
    <Image
      aria-label={label}
      source={{ uri: `${serverUrl}${path}?size=${size}` }}
      resizeMode={size === 'large' ? 'contain' : 'cover'}
      style={[styles.photo, { backgroundColor }]}
      onError={() => setFailed(true)}
    />
  );
}

/** No byte of a photo is fetched until the user asks: thumbnails first, then one at full size. */
export function Photos({ paths, name }: { paths: string[]; name: string }): ReactNode {
  const t = useT();
  // A photo that failed offline is tried again when the connection returns.
  const attempt = String(useOnline());
  const [shown, setShown] = useState(false);
  const [enlarged, setEnlarged] = useState<string>();
  if (paths.length === 0) return null;
  const labelOf = (path: string): string =>
    t('photo', { number: paths.indexOf(path) + 1, place: name });
  return (
    <Section title={t('photos')}>
      {shown ? (
        <Stack row wrap>
          {paths.map((path) => (
            <PressableBoard
              key={path}
              flush
              label={labelOf(path)}
              style={styles.thumbnail}
              onPress={() => setEnlarged(path)}
            >
              <Photo key={attempt} path={path} size="small" label={labelOf(path)} />
            </PressableBoard>
          ))}
        </Stack>
      ) : (
        <Board flush>
          <Row
            icon="image"
            title={t('showPhotos', { count: paths.length })}
            detail={t('photosCost')}
            onPress={() => setShown(true)}
          />
        </Board>
      )}
      {enlarged && (
        <Sheet visible title={t('photos')} onClose={() => setEnlarged(undefined)}>
          <Board flush>
            <Photo key={attempt} path={enlarged} size="large" label={labelOf(enlarged)} />
          </Board>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '47%' },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  failed: { padding: space.sm },
});
