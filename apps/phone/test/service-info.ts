import type { ServiceInfo } from '@carpool/contract/accounts/schemas';

export const serviceInfo = (changes: Partial<ServiceInfo> = {}): ServiceInfo => ({
  version: '0.1.0',
  demo: false,
  publicUrl: null,
  mapStyleUrl: null,
  socialLinks: [],
  sampleAccounts: [],
  ...changes,
});
