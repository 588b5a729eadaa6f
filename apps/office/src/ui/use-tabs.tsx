import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressText } from './address-state';
import { Choice } from './choice';

/** The open tab, kept in the address under `name`, and its switch. The first is the default. */
export function useTabs<Value extends string>(
  name: string,
  options: readonly [Value, ...Value[]],
  labelOf: (option: Value) => string,
): [Value, ReactNode] {
  const { t } = useTranslation();
  const [text, set] = useAddressText(name);
  const value = options.find((option) => option === text) ?? options[0];
  return [
    value,
    <Choice label={t('show')} options={options} labelOf={labelOf} value={value} onChange={set} />,
  ];
}
