import { isOneOf } from '../conditions';
import { defineFields } from '../fieldDefinition';

const HAS_COUNTED_PERMIT = isOneOf('residenceStatus', 'resident_card', 'work_permit');

export const IDENTITY_FIELDS = defineFields({
  birthDate: {
    type: 'date',
    range: 'birth',
    kind: 'required',
    section: 'identity',
    question: 'Quelle est votre date de naissance ?',
    label: 'Date de naissance',
    hint: 'Par exemple : 14/05/1996.',
    why: 'Plusieurs aides commencent ou s’arrêtent à un âge précis.',
  },
  residenceStatus: {
    type: 'choice',
    options: {
      french: 'Nationalité française',
      european: 'Union européenne, Espace économique européen ou Suisse',
      resident_card: 'Carte de résident',
      protected: 'Réfugié, apatride ou protection subsidiaire',
      work_permit: 'Titre de séjour autorisant à travailler',
      student_permit: 'Titre de séjour étudiant',
      other_permit: 'Autre titre de séjour',
      none: 'Pas de titre de séjour en cours',
    },
    kind: 'required',
    section: 'identity',
    question: 'Quelle est votre nationalité ou votre titre de séjour ?',
    label: 'Nationalité ou séjour',
    hint: 'Le nom du titre figure sur votre carte de séjour.',
    why: 'Certaines aides demandent un titre de séjour. Votre réponse reste sur ce téléphone.',
  },
  workPermitYears: {
    type: 'integer',
    unit: 'year',
    max: 99,
    kind: 'required',
    section: 'identity',
    appliesWhen: [HAS_COUNTED_PERMIT],
    question: 'Depuis combien d’années vos titres vous autorisent-ils à travailler ?',
    label: 'Années avec droit au travail',
    hint: 'Comptez les années complètes, tous titres confondus. Moins d’un an : 0.',
    why: 'Le RSA, la prime d’activité et le minimum vieillesse demandent une durée de séjour.',
  },
  nationalityGroup: {
    type: 'choice',
    options: {
      algerian: 'Algérie',
      treaty:
        'Andorre, Bénin, Cap-Vert, Congo-Brazzaville, Gabon, Israël, Madagascar, Mali, Maroc, Monaco, Sénégal, Togo, Tunisie ou Turquie',
      other: 'Un autre pays',
    },
    kind: 'required',
    section: 'identity',
    appliesWhen: [HAS_COUNTED_PERMIT],
    question: 'De quel pays avez-vous la nationalité ?',
    label: 'Nationalité',
    hint: 'Elle figure sur votre titre de séjour.',
    why: 'Des accords entre pays dispensent de la durée de séjour.',
  },
  isOnParentsTaxReturn: {
    type: 'boolean',
    kind: 'required',
    section: 'identity',
    question: 'Figurez-vous sur la déclaration de revenus de vos parents ?',
    label: 'Rattachement fiscal aux parents',
    hint: 'Si vous recevez un avis d’impôt à votre nom, répondez non.',
    why: 'Dans ce cas, certaines aides dépendent des revenus de vos parents.',
  },
});
