import { defineFields } from '../fieldDefinition';

const FORM_FIELD = {
  type: 'text',
  kind: 'form_only',
  section: 'contact',
  why: 'Cette réponse sert seulement à remplir vos formulaires et vos lettres.',
} as const;

export const CONTACT_FIELDS = defineFields({
  birthName: {
    ...FORM_FIELD,
    maxLength: 100,
    question: 'Quel est votre nom de naissance ?',
    label: 'Nom de naissance',
    hint: 'Comme sur votre pièce d’identité.',
  },
  firstNames: {
    ...FORM_FIELD,
    maxLength: 100,
    question: 'Quels sont vos prénoms ?',
    label: 'Prénoms',
    hint: 'Dans l’ordre de votre pièce d’identité.',
  },
  addressLine: {
    ...FORM_FIELD,
    maxLength: 200,
    question: 'Quelle est votre adresse ?',
    label: 'Adresse',
    hint: 'Numéro, rue, puis bâtiment ou appartement.',
  },
  city: {
    ...FORM_FIELD,
    maxLength: 100,
    question: 'Dans quelle ville habitez-vous ?',
    label: 'Ville',
    hint: 'Comme sur votre courrier.',
  },
});
