import type { SocialNetwork } from '@carpool/contract/accounts/schemas';
import type { ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { Button } from '../../ui/button';
import type { IconSource } from '../../ui/icon';
import { box, circle, dot } from '../../ui/paths';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { follow } from '../../ui/toast';
import { useT } from './words';

const NETWORKS: Record<SocialNetwork, { label: string; icon: IconSource }> = {
  whatsapp: { label: 'WhatsApp', icon: 'chat' },
  facebook: { label: 'Facebook', icon: { path: 'M17 3.5h-2A4 4 0 0 0 11 7.5V21M7 11h9' } },
  instagram: {
    label: 'Instagram',
    icon: { path: box(3, 3, 18, 18, 5) + circle(12, 12, 3.5) + dot(17, 7) },
  },
  tiktok: { label: 'TikTok', icon: { path: 'M10 12a4.5 4.5 0 1 0 4 4.5V3c.5 3 2.5 5 6 5' } },
  x: { label: 'X', icon: { path: 'M4 4h4l12 16h-4zM19 4l-5.5 6.5M5 20l5.5-6.5' } },
};

/** The operator's pages. With none configured there is no section. */
export function SocialLinks(): ReactNode {
  const t = useT();
  // A newer server may name a network that this build cannot draw.
  const links = useServiceInfo()?.socialLinks.filter(({ network }) => network in NETWORKS);
  if (!links?.length) return null;
  return (
    <Section title={t('follow')}>
      <Stack row wrap>
        {links.map(({ network, url }) => (
          <Button
            key={network}
            {...NETWORKS[network]}
            variant="secondary"
            compact
            style={{ flexGrow: 1, minWidth: '45%' }}
            onPress={() => follow(url)}
          />
        ))}
      </Stack>
    </Section>
  );
}
