import type { AuditEntry } from '@carpool/contract/office/schemas';
import { currentLanguage } from '../../i18n/i18n';
import { audit } from '../../i18n/words/audit';
import { places } from '../../i18n/words/places';

type Words = Record<string, string | undefined>;

/** An entry may outlive the endpoint that it names. */
export const describeAction = (action: string): string =>
  (audit[currentLanguage()].actions as Words)[action] ?? action;

const CODED_FIELDS = ['status', 'kind', 'category'];

/** The fields that mean something to a reader; ids and the like have no words and are left out. */
export function describeDetails(details: AuditEntry['details']): string {
  const language = currentLanguage();
  const labels: Words = audit[language].fields;
  const values: Words = { ...audit[language].values, ...places[language].categories };
  const revoked = details.expectedStatus === 'approved' && details.status === 'rejected';
  return Object.entries(revoked ? { ...details, status: 'revoked' } : details)
    .filter(([field, value]) => labels[field] && value !== '')
    .map(([field, value]) => {
      const shown = (CODED_FIELDS.includes(field) && values[String(value)]) || value;
      return `${labels[field]} ${shown}`;
    })
    .join(' · ');
}
