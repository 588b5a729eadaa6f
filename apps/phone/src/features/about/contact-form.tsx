import { endpoints } from '@carpool/contract/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { api } from '../../api/client';
import { useUser } from '../../api/session';
import { errorText } from '../../i18n/errors';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/discard-guard';
import { ErrorText } from '../../ui/field';
import { FormField, useSchemaForm } from '../../ui/form';
import { Section } from '../../ui/section';
import { toast } from '../../ui/toast';
import { useT } from './words';

const message = endpoints.sendContactMessage.body;

export function ContactForm(): ReactNode {
  const t = useT();
  const user = useUser();
  const { control, handleSubmit, reset, formState } = useSchemaForm(message, {
    subject: '',
    body: '',
    replyTo: '',
  });
  useDiscardGuard(formState.isDirty);
  const send = useMutation({
    mutationFn: (body: z.infer<typeof message>) =>
      api.sendContactMessage({ body: { ...body, replyTo: body.replyTo || undefined } }),
    onSuccess() {
      reset();
      toast.done(t('sent'));
    },
  });
  return (
    <Section title={t('write')}>
      <FormField control={control} name="subject" label={t('subject')} />
      <FormField control={control} name="body" label={t('message')} multiline />
      {/* An account already tells us where to answer. */}
      {!user && (
        <FormField
          control={control}
          name="replyTo"
          label={t('replyTo')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ErrorText>{send.error && errorText(send.error)}</ErrorText>
      <Button
        label={t('send')}
        icon="send"
        busy={send.isPending}
        onPress={() => void handleSubmit((body) => send.mutate(body))()}
      />
    </Section>
  );
}
