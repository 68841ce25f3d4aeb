import { composeLetter } from '../letters/composeLetter';
import type { LetterContent } from '../letters/letter';
import { formatDate } from '../text/formatDate';
import type { ClaimType, DueAssessment } from './assessment';
import { formatCents } from './cents';

export const CLAIM_LETTER_KINDS = ['formal_notice', 'reminder', 'mediation'] as const;

export type ClaimLetterKind = (typeof CLAIM_LETTER_KINDS)[number];

/** The time that our letters give the debtor; the law sets none. */
const PAYMENT_PERIOD_DAYS = 8;

const WORDING: Record<ClaimType, { firstLetter: string; debtor: string; nextStep: string }> = {
  deposit: {
    firstLetter: 'mise en demeure',
    debtor: 'mon ancien bailleur',
    nextStep:
      'À défaut, je saisirai un conciliateur de justice, puis le juge des contentieux de la protection.',
  },
  bank_fees: {
    firstLetter: 'réclamation',
    debtor: 'ma banque',
    // The mediator accepts a request only once the bank has refused or its time to reply has run out.
    nextStep:
      'En cas de refus, ou sans réponse dans le délai de traitement des réclamations, je saisirai le médiateur bancaire, puis le tribunal judiciaire.',
  },
  cdd_bonus: {
    firstLetter: 'mise en demeure',
    debtor: 'mon ancien employeur',
    nextStep: 'À défaut, je saisirai le conseil de prud’hommes.',
  },
};

export interface ClaimLetterOptions {
  type: ClaimType;
  /** Evaluated on the date of the letter, which brings a running penalty up to date. */
  assessment: DueAssessment;
  /** Date on which the first letter was posted, if the user has given it. */
  sentDate: string | null;
  debtorName: string;
}

const writeTotal = ({ type, assessment }: ClaimLetterOptions): string =>
  `${formatCents(assessment.amountCents)}${type === 'cdd_bonus' ? ' brut' : ''}`;

const writeArgument = (options: ClaimLetterOptions): string[] => {
  const { paragraphs, items } = options.assessment.demand;
  const statement = [
    ...items.map(item => `– ${item.label} : ${formatCents(item.cents)}`),
    `Total dû à ce jour : ${writeTotal(options)}`,
  ];
  return [...paragraphs, statement.join('\n')];
};

const writeDemandForPayment = (options: ClaimLetterOptions): string[] => {
  const { requests, enclosures } = options.assessment.demand;
  return [
    `Je vous mets en demeure de me verser ${writeTotal(options)} dans les ${PAYMENT_PERIOD_DAYS} jours suivant la réception de ce courrier. ${WORDING[options.type].nextStep}`,
    [...requests, `Vous trouverez ci-joint une copie ${enclosures}.`].join(' '),
  ];
};

const nameFirstLetter = ({ type, sentDate }: ClaimLetterOptions): string =>
  sentDate === null
    ? `précédente ${WORDING[type].firstLetter}`
    : `${WORDING[type].firstLetter} du ${formatDate(sentDate)}`;

const writeFormalNotice = (options: ClaimLetterOptions): LetterContent =>
  composeLetter(`${WORDING[options.type].firstLetter}, ${options.assessment.demand.subject}`, [
    ...writeArgument(options),
    ...writeDemandForPayment(options),
  ]);

const writeReminder = (options: ClaimLetterOptions): LetterContent =>
  composeLetter(`relance, ${options.assessment.demand.subject}`, [
    `Ma ${nameFirstLetter(options)} n’a pas été suivie d’un règlement complet. J’en rappelle les termes, avec le montant à jour.`,
    ...writeArgument(options),
    ...writeDemandForPayment(options),
  ]);

const writeMediationRequest = (options: ClaimLetterOptions): LetterContent => {
  const { type, assessment } = options;
  const process = type === 'bank_fees' ? 'médiation' : 'conciliation';
  const debtor = [WORDING[type].debtor, options.debtorName.trim()].filter(Boolean).join(', ');

  return composeLetter(`demande de ${process}, ${assessment.demand.subject}`, [
    `Je sollicite votre intervention dans le litige qui m’oppose à ${debtor}. Ma ${nameFirstLetter(options)} n’a pas permis de le régler.`,
    ...writeArgument(options),
    `Je demande le paiement de ${writeTotal(options)}. Vous trouverez ci-joint une copie de mes courriers, ainsi que ${assessment.demand.enclosures}.`,
  ]);
};

const WRITERS = {
  formal_notice: writeFormalNotice,
  reminder: writeReminder,
  mediation: writeMediationRequest,
};

export const writeClaimLetter = (
  kind: ClaimLetterKind,
  options: ClaimLetterOptions
): LetterContent => WRITERS[kind](options);
