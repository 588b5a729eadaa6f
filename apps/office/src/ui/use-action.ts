import { notifications } from '@mantine/notifications';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { explainError } from '../i18n/format';

const toast = (message: string, colour: string, autoClose: number): unknown =>
  notifications.show({
    message,
    color: colour,
    autoClose,
    closeButtonProps: { 'aria-label': t('close') },
    styles: { description: { color: 'var(--text)', fontWeight: 700 } },
  });

/** A write that says how it went. The toast outlives a row or dialog that the write removes. */
export function useAction<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  done?: string,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess: () => done && toast(done, 'var(--success)', 3000),
    onError: (error) => toast(explainError(error), 'var(--alarm)', 10_000),
  });
}
