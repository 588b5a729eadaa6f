import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { common } from '../i18n/words';
import { Field, type FieldProps } from './field';

function describe(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return common('required');
  if (issue.code === 'too_small') {
    return common(issue.origin === 'string' ? 'tooShort' : 'tooLow', {
      limit: Number(issue.minimum),
    });
  }
  if (issue.code === 'too_big') {
    return common(issue.origin === 'string' ? 'tooLong' : 'tooHigh', {
      limit: Number(issue.maximum),
    });
  }
  return common('invalid');
}

/** A form checked by one of the contract's schemas, with its errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describe }),
    defaultValues,
  });
}

interface FormFieldProps<Input extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** The form holds a whole number, or null while the field is empty. */
  numeric?: boolean;
  /** Said instead of the general wording, whatever is wrong with the value. */
  invalid?: string;
}

function toWholeNumber(typed: string): number | null {
  const digits = typed.replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

export function FormField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactNode {
  const { control, name, numeric, invalid, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      inputMode={numeric ? 'numeric' : undefined}
      {...rest}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={(typed) => field.onChange(numeric ? toWholeNumber(typed) : typed)}
      onBlur={field.onBlur}
      error={fieldState.error && (invalid ?? fieldState.error.message)}
    />
  );
}
