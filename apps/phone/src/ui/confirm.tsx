import type { ReactNode } from 'react';
import { create } from 'zustand';
import { useCommon } from '../i18n/words';
import { Button } from './button';
import { useTopmost } from './layers';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

interface Question {
  title: string;
  body?: string;
  /** Names the action: "Delete my account", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asking {
  question?: Question & { resolve: (confirmed: boolean) => void };
}

const useAsking = create<Asking>(() => ({}));
const useHosts = create(() => ({ ids: [] as string[] }));

function answer(confirmed: boolean): void {
  useAsking.getState().question?.resolve(confirmed);
  useAsking.setState({ question: undefined });
}

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsking.setState({ question: { ...question, resolve } }));
}

/** The root and each open sheet hold one, because iOS shows a modal only from the topmost. */
export function ConfirmHost(): ReactNode {
  const t = useCommon();
  const topmost = useTopmost(useHosts);
  const { question } = useAsking();
  if (!topmost || !question) return null;
  const { title, body, confirmLabel, cancelLabel = t('cancel'), destructive } = question;
  return (
    <SheetFrame title={title} onClose={() => answer(false)}>
      {!!body && <Text>{body}</Text>}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
    </SheetFrame>
  );
}
