import { endpoints } from '@carpool/contract/endpoints';
import type { ReactNode } from 'react';
import { useRename } from '../../api/account';
import { errorText } from '../../i18n/errors';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field';
import { FormField, useSchemaForm } from '../../ui/form';
import { Step } from './step';
import { useT } from './words';

export function NameStep(): ReactNode {
  const t = useT();
  const rename = useRename();
  const { control, handleSubmit } = useSchemaForm(endpoints.updateMe.body, { displayName: '' });
  const submit = (): void => void handleSubmit((body) => rename.mutate(body))();
  return (
    <Step
      icon="user"
      title={t('nameTitle')}
      body={t('nameBody')}
      action={<Button label={t('finish')} busy={rename.isPending} onPress={submit} />}
    >
      <FormField
        control={control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorText>{rename.error && errorText(rename.error)}</ErrorText>
    </Step>
  );
}
