import { endpoints } from '@carpool/contract/endpoints';
import { formatPhone } from '@carpool/rules/phone';
import { useState, type ReactNode } from 'react';
import { useRename } from '../../api/account';
import { useUser } from '../../api/session';
import { errorText } from '../../i18n/errors';
import { useCommon } from '../../i18n/words';
import { Board } from '../../ui/board';
import { Button, IconButton } from '../../ui/button';
import { ErrorText } from '../../ui/field';
import { FormField, useSchemaForm } from '../../ui/form';
import { IconSquare } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ensureSignedIn } from '../sign-in/parts';
import { useT } from './words';

function NameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const common = useCommon();
  const rename = useRename();
  const { control, handleSubmit } = useSchemaForm(endpoints.updateMe.body, { displayName });
  const save = (): void =>
    void handleSubmit((body) => rename.mutate(body, { onSuccess: onClose }))();
  return (
    <Sheet visible title={t('changeName')} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label={t('name')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <ErrorText>{rename.error && errorText(rename.error)}</ErrorText>
      <Button label={common('save')} busy={rename.isPending} onPress={save} />
    </Sheet>
  );
}

export function AccountCard(): ReactNode {
  const t = useT();
  const common = useCommon();
  const user = useUser();
  const [renaming, setRenaming] = useState(false);
  const portrait = <IconSquare name="user" paint="coral" />;
  if (!user?.displayName) {
    return (
      <Board>
        <Stack row>
          {portrait}
          <Text variant="caption" style={{ flex: 1 }}>
            {t('guest')}
          </Text>
        </Stack>
        <Button label={common('signIn')} compact onPress={ensureSignedIn} />
      </Board>
    );
  }
  return (
    <Board flush>
      <Row
        before={portrait}
        title={user.displayName}
        detail={formatPhone(user.phone)}
        after={<IconButton icon="edit" label={t('changeName')} onPress={() => setRenaming(true)} />}
      />
      {renaming && <NameSheet displayName={user.displayName} onClose={() => setRenaming(false)} />}
    </Board>
  );
}
