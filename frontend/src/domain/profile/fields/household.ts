import { isTrue } from '../conditions';
import { type Child, type Condition, defineFields } from '../fieldDefinition';

const HAS_SHARED_CUSTODY: Condition = {
  field: 'children',
  test: answer => (answer as Child[]).some(child => child.custody === 'shared'),
};

export const HOUSEHOLD_FIELDS = defineFields({
  hasPartner: {
    type: 'boolean',
    kind: 'required',
    section: 'household',
    question: 'Vivez-vous en couple ?',
    label: 'En couple',
    hint: 'Mariage, Pacs ou concubinage. Un colocataire ne compte pas.',
    why: 'La plupart des aides se calculent pour le couple.',
  },
  partnerBirthDate: {
    type: 'date',
    range: 'birth',
    kind: 'required',
    section: 'household',
    appliesWhen: [isTrue('hasPartner')],
    question: 'Quelle est la date de naissance de votre conjoint ?',
    label: 'Date de naissance du conjoint',
    hint: 'Par exemple : 20/04/1990.',
    why: 'Son âge peut ouvrir le RSA ou le minimum vieillesse à votre foyer.',
  },
  children: {
    type: 'children',
    kind: 'required',
    section: 'household',
    question: 'Avez-vous des enfants à charge ?',
    label: 'Enfants à charge',
    hint: 'Indiquez le mois de naissance de chaque enfant, même en garde alternée.',
    why: 'Le nombre et l’âge des enfants changent presque tous les montants.',
  },
  familyAllowanceRecipient: {
    type: 'choice',
    options: {
      split: 'Nous les partageons',
      claimant: 'Moi',
      other_parent: 'L’autre parent',
    },
    kind: 'required',
    section: 'household',
    appliesWhen: [HAS_SHARED_CUSTODY],
    question: 'En garde alternée, qui reçoit les allocations familiales ?',
    label: 'Allocations familiales en garde alternée',
    hint: 'Sans accord entre les parents, la Caf les partage.',
    why: 'Partagées, elles comptent chaque enfant pour moitié.',
  },
  isDesignatedParent: {
    type: 'boolean',
    kind: 'required',
    section: 'household',
    appliesWhen: [HAS_SHARED_CUSTODY],
    inactiveValue: true,
    question: 'Êtes-vous le parent désigné pour les autres aides des enfants ?',
    label: 'Parent désigné auprès de la Caf',
    hint: 'C’est le parent dont le dossier Caf porte les enfants en garde alternée.',
    why: 'L’allocation de rentrée scolaire, par exemple, est versée à un seul parent.',
  },
});
