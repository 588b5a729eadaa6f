import type { User } from '@carpool/contract/accounts/schemas';

export const aUser = (changes: Partial<User> = {}): User => ({
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+2290197123456',
  displayName: 'Sample User',
  roles: ['passenger'],
  ratingAvg: null,
  ratingCount: 0,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});
