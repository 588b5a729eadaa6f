import { TERMS } from '@carpool/contract/terms';
import { catalogue } from '../catalogue';

export const documents = catalogue({
  en: {
    lead: 'A driver can publish trips once their licence is approved.',
    tabs: { pending: 'To check', approved: 'Approved', rejected: 'Rejected' },
    statuses: { pending: 'To check', approved: 'Approved', rejected: 'Rejected' },
    kinds: TERMS.en.documents,
    empty: {
      pending: 'No document is waiting. New ones appear here as drivers send them.',
      approved: 'No document has been approved yet.',
      rejected: 'No document has been rejected.',
    },
    noneSent: 'This person has sent no document.',
    choose: 'Choose a document to see it.',
    sentBy: 'Sent by',
    sentOn: 'Sent on',
    reviewedOn: 'Checked on',
    reason: 'Reason',
    erased: 'The photo has been erased, as the privacy page promises. The decision stands.',
    rotate: 'Rotate',
    fullSize: 'Full size',
    approve: 'Approve',
    approved: 'Document approved',
    reject: {
      label: 'Reject',
      question: 'Reject this document?',
      consequence: 'The driver will read your reason, and can send another photo.',
      done: 'Document rejected',
    },
    revoke: {
      label: 'Revoke',
      question: 'Revoke this document?',
      licence:
        'The driver’s upcoming trips will be cancelled and their passengers told. The driver will read your reason.',
      done: 'Document revoked',
    },
    reasons: {
      unreadable: 'The photo is unreadable',
      cropped: 'Part of it is cut off',
      expired: 'It has expired',
      name: 'The name does not match',
    },
  },
  fr: {
    lead: 'Un conducteur peut publier des trajets dès que son permis est approuvé.',
    tabs: { pending: 'À vérifier', approved: 'Approuvés', rejected: 'Refusés' },
    statuses: { pending: 'À vérifier', approved: 'Approuvé', rejected: 'Refusé' },
    kinds: TERMS.fr.documents,
    empty: {
      pending: 'Aucun document en attente. Ils arrivent ici dès que les conducteurs les envoient.',
      approved: 'Aucun document approuvé pour l’instant.',
      rejected: 'Aucun document refusé.',
    },
    noneSent: 'Cette personne n’a envoyé aucun document.',
    choose: 'Choisissez un document pour l’afficher.',
    sentBy: 'Envoyé par',
    sentOn: 'Envoyé le',
    reviewedOn: 'Vérifié le',
    reason: 'Motif',
    erased:
      'La photo a été effacée, comme le prévoit la page de confidentialité. La décision reste valable.',
    rotate: 'Pivoter',
    fullSize: 'Taille réelle',
    approve: 'Approuver',
    approved: 'Document approuvé',
    reject: {
      label: 'Refuser',
      question: 'Refuser ce document ?',
      consequence: 'Le conducteur lira votre motif et pourra envoyer une autre photo.',
      done: 'Document refusé',
    },
    revoke: {
      label: 'Révoquer',
      question: 'Révoquer ce document ?',
      licence:
        'Les trajets à venir du conducteur seront annulés et ses passagers prévenus. Il lira votre motif.',
      done: 'Document révoqué',
    },
    reasons: {
      unreadable: 'La photo est illisible',
      cropped: 'Le document est coupé',
      expired: 'Le document a expiré',
      name: 'Le nom ne correspond pas',
    },
  },
});
