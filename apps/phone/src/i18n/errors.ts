import { ApiError, NetworkError, type ErrorCode } from '@carpool/contract/errors';
import { LANGUAGES, type Language } from '@carpool/rules/language';
import { currentLanguage } from './language';

type Failure = ErrorCode | 'network';

const texts: Record<Language, Partial<Record<Failure, string>>> = { fr: {}, en: {} };

const UNKNOWN = { en: 'Something went wrong, try again', fr: 'Un problème est survenu, réessayez' };

/** A feature words its own error codes, beside its catalogue. */
export function defineErrorTexts<Code extends Failure>(added: {
  en: Record<Code, string>;
  fr: NoInfer<Record<Code, string>>;
}): void {
  for (const language of LANGUAGES) Object.assign(texts[language], added[language]);
}

/** What to tell the user about anything that was thrown. */
export function errorText(error: unknown): string {
  const language = currentLanguage();
  const code = error instanceof ApiError ? error.code : 'internal';
  return texts[language][error instanceof NetworkError ? 'network' : code] ?? UNKNOWN[language];
}

defineErrorTexts({
  en: {
    network: 'No connection, try again',
    invalid_input: 'Check what you entered',
    unauthenticated: 'Sign in to continue',
    forbidden: 'Your account may not do this',
    not_found: 'This no longer exists',
    too_large: 'This is too large to send',
    outside_countries: 'Choose a place in Benin or Togo',
    invalid_image: 'This file is not a photo',
    rate_limited: 'Too many tries, wait a moment',
    unavailable: 'The service is unavailable, try again',
    storage_full: 'The service cannot save anything for now, try again later',
    account_suspended: 'This account is suspended. Write to us from About.',
  },
  fr: {
    network: 'Pas de connexion, réessayez',
    invalid_input: 'Vérifiez votre saisie',
    unauthenticated: 'Connectez-vous pour continuer',
    forbidden: 'Votre compte ne permet pas cette action',
    not_found: 'Cet élément n’existe plus',
    too_large: 'C’est trop lourd pour être envoyé',
    outside_countries: 'Choisissez un lieu au Bénin ou au Togo',
    invalid_image: 'Ce fichier n’est pas une photo',
    rate_limited: 'Trop de tentatives, patientez un instant',
    unavailable: 'Le service est indisponible, réessayez',
    storage_full: 'Le service ne peut rien enregistrer pour le moment, réessayez plus tard',
    account_suspended: 'Ce compte est suspendu. Écrivez-nous depuis À propos.',
  },
});
