import { hasSituation, isOneOf } from '../../conditions';
import { defineFields } from '../../fieldDefinition';
import { MONTHLY_AMOUNT } from '../income';

const MOVE = {
  kind: 'required',
  section: 'housing',
  appliesWhen: [hasSituation('moving')],
  why: 'Les aides à l’entrée dans un logement ont chacune leur délai et leur plafond.',
} as const;

const PURCHASE = {
  kind: 'required',
  section: 'housing',
  appliesWhen: [isOneOf('moveStage', 'purchase')],
  why: 'Le prêt à taux zéro dépend du logement acheté et de votre situation.',
} as const;

const ENERGY_WORKS = {
  kind: 'required',
  section: 'housing',
  appliesWhen: [hasSituation('energy_works')],
  why: 'MaPrimeRénov’ dépend des travaux et du logement.',
} as const;

export const HOUSING_PROJECT_FIELDS = defineFields({
  moveStage: {
    ...MOVE,
    type: 'choice',
    options: {
      before_lease: 'Je cherche une location, ou le bail n’est pas signé',
      lease_signed: 'J’ai signé un nouveau bail',
      purchase: 'Je veux acheter mon logement',
      other: 'Autre situation',
    },
    question: 'Où en est votre projet de logement ?',
    label: 'Projet de logement',
    hint: 'Répondez pour votre future résidence principale.',
  },
  moveDate: {
    ...MOVE,
    type: 'date',
    range: 'any',
    appliesWhen: [isOneOf('moveStage', 'lease_signed')],
    question: 'Quelle est votre date d’entrée dans le logement ?',
    label: 'Date d’emménagement',
    hint: 'Elle figure sur le bail ou l’état des lieux.',
  },
  newMonthlyRent: {
    ...MOVE,
    ...MONTHLY_AMOUNT,
    appliesWhen: [isOneOf('moveStage', 'before_lease')],
    question: 'Quel sera votre loyer, charges comprises ?',
    label: 'Futur loyer',
    hint: 'Voir l’annonce. En colocation, indiquez votre part.',
  },
  newRentalDeposit: {
    ...MOVE,
    type: 'amount',
    unit: 'eur',
    appliesWhen: [isOneOf('moveStage', 'before_lease', 'lease_signed')],
    question: 'Quel est le montant du dépôt de garantie ?',
    label: 'Dépôt de garantie à verser',
    hint: 'Voir l’annonce ou le bail. En colocation, indiquez votre part.',
  },
  hasRecentlyOwnedHome: {
    ...PURCHASE,
    type: 'boolean',
    question: 'Avez-vous possédé votre résidence principale ces deux dernières années ?',
    label: 'Propriétaire récemment',
    hint: 'Un logement que vous louez à quelqu’un ne compte pas.',
  },
  purchaseZone: {
    ...PURCHASE,
    type: 'choice',
    options: {
      a: 'Zone A ou A bis',
      b1: 'Zone B1',
      b2: 'Zone B2',
      c: 'Zone C',
    },
    question: 'Dans quelle zone se trouve le logement à acheter ?',
    label: 'Zone de l’achat',
    hint: 'Cherchez « zonage ABC » sur le site Service-Public, avec le nom de la commune.',
  },
  purchasePrice: {
    ...PURCHASE,
    type: 'amount',
    unit: 'eur',
    question: 'Quel est le coût total de l’achat ?',
    label: 'Coût de l’achat',
    hint: 'Prix et travaux, toutes taxes comprises. Une estimation suffit.',
  },
  isNewHomePurchase: {
    ...PURCHASE,
    type: 'boolean',
    question: 'Le logement est-il neuf ou à construire ?',
    label: 'Achat dans le neuf',
    hint: 'Un logement neuf n’a jamais été habité.',
  },
  energyWorksKind: {
    ...ENERGY_WORKS,
    type: 'choice',
    options: {
      deep_renovation: 'Rénovation globale, avec plusieurs isolations',
      air_heat_pump: 'Pompe à chaleur air-eau',
      ground_heat_pump: 'Pompe à chaleur géothermique',
      insulation_only: 'Une isolation ou des fenêtres seulement',
      other: 'Autres travaux',
    },
    question: 'Quels travaux prévoyez-vous ?',
    label: 'Travaux prévus',
    hint: 'Choisissez le projet principal.',
  },
  homeAgeYears: {
    ...ENERGY_WORKS,
    type: 'integer',
    unit: 'year',
    max: 1000,
    question: 'Depuis combien d’années le logement est-il construit ?',
    label: 'Âge du logement',
    hint: 'Voir l’acte de vente ou le diagnostic. Une estimation suffit.',
  },
  hasPoorEnergyClass: {
    ...ENERGY_WORKS,
    type: 'boolean',
    appliesWhen: [isOneOf('energyWorksKind', 'deep_renovation')],
    question: 'Le logement est-il classé E, F ou G ?',
    label: 'Logement classé E, F ou G',
    hint: 'La lettre figure sur le diagnostic de performance énergétique (DPE).',
  },
});
