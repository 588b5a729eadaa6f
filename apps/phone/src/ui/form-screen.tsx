import { useEffect, useEffectEvent, type ComponentProps, type ReactNode } from 'react';
import { errorText } from '../i18n/errors';
import { Button } from './button';
import { useDiscardGuard } from './discard-guard';
import { ErrorText } from './field';
import { Screen } from './screen';

interface FormScreenProps<Reply> extends Omit<ComponentProps<typeof Screen>, 'footer'> {
  submitLabel: string;
  onSubmit: () => Promise<unknown>;
  /** The mutation that `onSubmit` starts. */
  saving: { isPending: boolean; error: Error | null; data: Reply | undefined };
  /** Leaves the screen. It is called once the guard against leaving is down. */
  onSaved: (reply: Reply) => void;
  /** There is input that leaving would lose. */
  dirty: boolean;
  /** Said above the button, for a fault in a field that may have scrolled out of view. */
  problem?: string;
}

/** A screen that is one form: it says why saving failed, and asks before input is lost. */
export function FormScreen<Reply>(props: FormScreenProps<Reply>): ReactNode {
  const { submitLabel, onSubmit, saving, onSaved, dirty, problem, ...screen } = props;
  const { data: reply, error, isPending } = saving;
  const leave = useEffectEvent(onSaved);
  useDiscardGuard(dirty && reply === undefined);
  useEffect(() => {
    if (reply !== undefined) leave(reply);
  }, [reply]);
  return (
    <Screen
      {...screen}
      footer={
        <>
          <ErrorText>{problem ?? (error && errorText(error))}</ErrorText>
          <Button label={submitLabel} busy={isPending} onPress={() => void onSubmit()} />
        </>
      }
    />
  );
}
