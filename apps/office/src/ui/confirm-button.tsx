import { Button, Group, Modal, Stack, Text, Textarea, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode, type SubmitEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from './use-action';

interface Props extends Pick<ButtonProps, 'variant' | 'size'> {
  label: string;
  /** The dialog's title. */
  question: string;
  /** What will follow, in plain words. */
  consequence: string;
  /** Asks for a few words, which `action` receives. */
  note?: { label: string; maxLength: number | null; required?: boolean; suggestions?: string[] };
  harmless?: boolean;
  action: (note: string) => Promise<unknown>;
  done: string;
}

/** A button that asks before it acts. */
export function ConfirmButton({
  label,
  question,
  consequence,
  note,
  harmless,
  action,
  done,
  ...look
}: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, { open, close }] = useDisclosure();
  const [text, setText] = useState('');
  const [missing, setMissing] = useState(false);
  const confirm = useAction(action, done);

  function submit(event: SubmitEvent): void {
    event.preventDefault();
    // React would carry the event through the portal to a form around the button.
    event.stopPropagation();
    if (note?.required && !text.trim()) setMissing(true);
    else confirm.mutate(text.trim(), { onSuccess: close });
  }

  return (
    <>
      <Button variant="default" {...look} onClick={open}>
        {label}
      </Button>
      <Modal opened={opened} onClose={close} title={question}>
        <form onSubmit={submit}>
          <Stack gap="sm">
            <Text size="sm">{consequence}</Text>
            {note && (
              <Textarea
                data-autofocus
                label={note.label}
                maxLength={note.maxLength ?? undefined}
                error={missing && !text.trim() && t('required')}
                value={text}
                onChange={(event) => setText(event.currentTarget.value)}
              />
            )}
            <Group gap={4}>
              {note?.suggestions?.map((suggestion) => (
                <Button
                  key={suggestion}
                  variant="subtle"
                  size="compact-sm"
                  onClick={() => setText(suggestion)}
                >
                  {suggestion}
                </Button>
              ))}
            </Group>
            <Group justify="flex-end" gap="sm">
              <Button variant="default" onClick={close}>
                {t('cancel')}
              </Button>
              <Button
                type="submit"
                variant={harmless ? 'filled' : 'danger'}
                loading={confirm.isPending}
              >
                {label}
              </Button>
            </Group>
          </Stack>
        </form>
      </Modal>
    </>
  );
}
