import type { AuditEntry } from '@carpool/contract/office/schemas';
import { currentLanguage } from '../../i18n/i18n';
import { audit } from '../../i18n/words/audit';
import { documents } from '../../i18n/words/documents';
import { places } from '../../i18n/words/places';

type Words = Record<string, string | undefined>;

/** An entry may outlive the endpoint that it names. */
export const describeAction = (action: string): string =>
  (audit[currentLanguage()].actions as Words)[action] ?? action;

const CODED_FIELDS = ['status', 'kind', 'category'];

/** The fields that mean something to a reader; ids and the like have no words and are left out. */
export function describeDetails(details: AuditEntry['details']): string {
  const language = currentLanguage();
  const values: Words = {
    ...audit[language].values,
    ...places[language].categories,
    ...documents[language].kinds,
  };
  const revoked = details.expectedStatus === 'approved' && details.status === 'rejected';
  const shown: typeof details = revoked ? { ...details, status: 'revoked' } : details;
  return Object.entries(audit[language].fields)
    .flatMap(([field, label]) => {
      const value = String(shown[field] ?? '');
      return value ? `${label} ${(CODED_FIELDS.includes(field) && values[value]) || value}` : [];
    })
    .join(' · ');
}
