import { formatPhone } from '@carpool/rules/phone';
import type { ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { Board } from '../../ui/board';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useT } from './words';

const ICONS = { passenger: 'seat', driver: 'wheel', manager: 'fuel', admin: 'shield' } as const;

/** The demo's ready-made accounts. A real service has none. */
export function SampleAccounts({ onChoose }: { onChoose: (phone: string) => void }): ReactNode {
  const t = useT();
  const accounts = useServiceInfo()?.sampleAccounts;
  if (!accounts?.length) return null;
  return (
    <Section title={t('samples')}>
      <Board flush>
        {accounts.map(({ role, phone }) => (
          <Row
            key={phone}
            icon={ICONS[role]}
            title={t(role)}
            detail={formatPhone(phone)}
            onPress={() => onChoose(phone)}
          />
        ))}
      </Board>
    </Section>
  );
}
