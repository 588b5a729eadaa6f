import type { DocumentKind } from '@carpool/contract/drivers/schemas';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { errorText } from '../../i18n/errors';
import { useFormat } from '../../i18n/format';
import type { Photo } from '../../platform/photo';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { makeStyles, shape } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { offerPush } from '../notifications/queries';
import { useSendDocument } from './queries';
import { useT } from './words';

interface PhotoSheetProps {
  kind: DocumentKind;
  photo: Photo;
  onClose: (sent: boolean) => void;
}

/** A look at the photo before data is spent on it. After a failure it is still there to send. */
export function PhotoSheet({ kind, photo, onClose }: PhotoSheetProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const send = useSendDocument(kind);
  const percent = Math.round(send.progress * 100);

  function onSuccess(): void {
    toast.done(t('photoSent'));
    onClose(true);
    offerPush();
  }

  const sending = t('sending', { percent });
  const footer = send.isPending ? (
    <Board
      flush
      accessible
      role="progressbar"
      aria-label={sending}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Text variant="title" center>
        {sending}
      </Text>
      <View style={[styles.done, { width: `${percent}%` }]} />
    </Board>
  ) : (
    <>
      <ErrorText>{send.error && errorText(send.error)}</ErrorText>
      <Button
        icon="upload"
        label={t('sendPhoto', { size: format.number(Math.ceil(photo.sizeBytes / 1000)) })}
        onPress={() => send.mutate(photo.file, { onSuccess })}
      />
    </>
  );

  return (
    <Sheet visible title={t(kind)} footer={footer} onClose={() => onClose(false)}>
      <Board flush>
        <Image
          alt={t(kind)}
          aria-label={t(kind)}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      </Board>
      <Text>{t('checkPhoto')}</Text>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { height: 220 },
  track: { minHeight: shape.button, justifyContent: 'center' },
  done: { position: 'absolute', left: 0, bottom: 0, height: 8, backgroundColor: colors.lagoon },
}));
