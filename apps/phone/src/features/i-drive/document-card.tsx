import { DOCUMENT_SIDE_PX, type DocumentKind } from '@carpool/contract/drivers/schemas';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { pickPhoto, recoverPhoto, type PhotoSource, type Picked } from '../../platform/photo';
import { Badge, type BadgeTone } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field';
import { IconSquare, type IconSource } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { PhotoSheet } from './photo-sheet';
import type { Standing } from './standing';
import { useT } from './words';

const ICONS: Record<DocumentKind, IconSource> = {
  licence: 'wheel',
  id_card: 'idCard',
  registration: 'document',
};

const TONES: Record<Standing['status'], BadgeTone> = {
  missing: 'neutral',
  pending: 'notice',
  approved: 'success',
  rejected: 'alarm',
};

const requestFor = (kind: DocumentKind) => ({ purpose: kind, sidePx: DOCUMENT_SIDE_PX });

function Review({ status, unapproved }: Standing): ReactNode {
  const t = useT();
  if (!unapproved) return null;
  const pending = unapproved.status === 'pending';
  const replacement = pending ? 'replacementPending' : 'replacementRejected';
  const note = status === 'approved' ? replacement : pending && 'pendingBody';
  return (
    <>
      {note && <Text variant="caption">{t(note)}</Text>}
      <ErrorText>{unapproved.reason && t('reason', { reason: unapproved.reason })}</ErrorText>
    </>
  );
}

export function DocumentCard({ kind, ...standing }: Standing & { kind: DocumentKind }): ReactNode {
  const t = useT();
  const { status } = standing;
  const document = t(kind);
  const [picked, setPicked] = useState<Picked | PhotoSource>('cancelled');
  const [replacing, setReplacing] = useState(false);
  useEffect(() => void recoverPhoto(requestFor(kind)).then(setPicked), [kind]);

  const source = (from: PhotoSource): ReactNode => (
    <Button
      compact
      variant={kind === 'licence' && from === 'camera' ? 'primary' : 'secondary'}
      icon={from === 'camera' ? 'camera' : 'image'}
      label={t(from)}
      spokenLabel={t(`${from}For`, { document })}
      busy={picked === from}
      style={styles.half}
      onPress={() => {
        setPicked(from);
        void pickPhoto(from, requestFor(kind)).then(setPicked);
      }}
    />
  );

  return (
    <Board role="group" aria-label={document}>
      <Stack row align="flex-start">
        <IconSquare name={ICONS[kind]} paint={status === 'approved' ? 'lagoon' : 'sun'} />
        <Stack grow gap="xs">
          <Text variant="title">{document}</Text>
          <Stack row wrap gap="sm" aria-live="polite">
            <Badge tone={TONES[status]} label={t(status)} />
            {status === 'missing' && (
              <Text variant="caption" color="textMuted">
                {t(kind === 'licence' ? 'needed' : 'optional')}
              </Text>
            )}
          </Stack>
        </Stack>
      </Stack>
      <Review {...standing} />
      {replacing || status === 'missing' || status === 'rejected' ? (
        <Stack row wrap>
          {source('camera')}
          {source('gallery')}
        </Stack>
      ) : (
        <Button
          variant="link"
          label={t('replace')}
          spokenLabel={t('replaceFor', { document })}
          onPress={() => setReplacing(true)}
        />
      )}
      <ErrorText>{picked === 'unreadable' ? t('unreadable') : null}</ErrorText>
      {picked === 'camera_refused' && (
        <Banner
          text={t('cameraRefused')}
          action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {typeof picked === 'object' && (
        <PhotoSheet
          kind={kind}
          photo={picked}
          onClose={(sent) => {
            picked.discard();
            setPicked('cancelled');
            if (sent) setReplacing(false);
          }}
        />
      )}
    </Board>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
