import { ROLES, SOCIAL_NETWORKS, type ServiceInfo } from '@carpool/contract/accounts/schemas';
import type { Platform } from '../../platform/platform';
import { VERSION } from '../../platform/version';
import { SAMPLE_ACCOUNTS } from './samples';

/** The demo has no pages of its own, so its buttons lead to the networks' front doors. */
const SAMPLE_LINKS: ServiceInfo['socialLinks'] = [
  { network: 'whatsapp', url: 'https://www.whatsapp.com/' },
  { network: 'facebook', url: 'https://www.facebook.com/' },
];

function socialLinks({ config, mode }: Platform): ServiceInfo['socialLinks'] {
  const links = SOCIAL_NETWORKS.flatMap((network) => {
    const url = config[`SOCIAL_${network.toUpperCase() as Uppercase<typeof network>}_URL`];
    return url ? [{ network, url }] : [];
  });
  return mode === 'demo' && links.length === 0 ? SAMPLE_LINKS : links;
}

async function sampleAccounts({ mode, store }: Platform): Promise<ServiceInfo['sampleAccounts']> {
  if (mode !== 'demo') return [];
  const all = ROLES.map((role) => ({
    role,
    phone: SAMPLE_ACCOUNTS[role].phone,
    country: 'BJ' as const,
  }));
  const phones = all.map(({ phone }) => phone);
  const present = await store.db
    .selectFrom('users')
    .select('phone')
    .where('phone', 'in', phones)
    .execute();
  return all.filter(({ phone }) => present.some((user) => user.phone === phone));
}

export async function describeService(platform: Platform): Promise<ServiceInfo> {
  const { config, mode } = platform;
  return {
    version: VERSION,
    demo: mode === 'demo',
    publicUrl: config.PUBLIC_URL ?? null,
    mapStyleUrl: config.MAP_STYLE_URL ?? null,
    socialLinks: socialLinks(platform),
    sampleAccounts: await sampleAccounts(platform),
  };
}
