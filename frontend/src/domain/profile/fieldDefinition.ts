import type { Unit } from '../content/commonSchema';

export const SECTION_TITLES = {
  identity: 'Vous',
  household: 'Votre foyer',
  housing: 'Votre logement',
  income: 'Activité et revenus',
  situations: 'Votre situation',
  studies: 'Vos études',
  health: 'Santé et autonomie',
  benefits: 'Aides déjà perçues',
  contact: 'Nom et adresse',
} as const;

export type Section = keyof typeof SECTION_TITLES;

export interface Child {
  /** `YYYY-MM`. */
  birthMonth: string;
  custody: 'full' | 'shared';
}

export type Answer = boolean | number | string | readonly string[] | readonly Child[];

/** Tests the answer to an earlier field. Build conditions with the functions of conditions.ts. */
export type Condition =
  { field: string; test: (answer: Answer) => boolean } | { anyOf: readonly Condition[] };

export type FieldControl =
  | { type: 'boolean' | 'children' | 'postcode' | 'commune' | 'benefits' }
  /** `options` maps each stored value to its French label. */
  | { type: 'choice' | 'multi_choice'; options: Readonly<Record<string, string>> }
  | { type: 'amount'; unit: Extract<Unit, `eur${string}`>; max?: number }
  | { type: 'integer'; unit: Unit; min?: number; max: number }
  | { type: 'date'; range: 'birth' | 'past' | 'any' }
  | { type: 'text'; maxLength: number };

type FieldKind =
  /** Unanswered, it makes the benefits that read it `maybe`. */
  | { kind: 'required' }
  /** Unanswered, it reads as `defaultValue`, and the benefit's detail shows `assumption`. */
  | { kind: 'assumed'; defaultValue: Answer; assumption: string }
  /** Fills forms and letters; rules cannot read it. */
  | { kind: 'form_only' };

export interface FieldText {
  question: string;
  /** Short name, for summary rows and for « Il manque : … ». */
  label: string;
  /** Where to find the answer. */
  hint: string;
  /** Shown under « Pourquoi cette question ? ». */
  why: string;
}

export type FieldDefinition = FieldControl &
  FieldKind &
  FieldText & {
    section: Section;
    /** All must hold. Otherwise the field is not asked and its stored answer is ignored. */
    appliesWhen?: readonly Condition[];
    /** What rules read while the field does not apply. Default: false, 0, '' or []. */
    inactiveValue?: Answer;
    /** Shown as an assumption when a rule reads the field while its situation is not ticked. */
    inactiveAssumption?: string;
    /** The first variant whose condition holds overrides the wording. */
    variants?: readonly (Partial<FieldText> & { when: Condition })[];
  };

export type FieldType = FieldControl['type'];

interface AnswerByType {
  boolean: boolean;
  amount: number;
  integer: number;
  date: string;
  text: string;
  postcode: string;
  commune: string;
  benefits: string[];
  children: Child[];
}

export type AnswerOf<Definition> = Definition extends { type: 'choice'; options: infer Options }
  ? keyof Options & string
  : Definition extends { type: 'multi_choice'; options: infer Options }
    ? (keyof Options & string)[]
    : Definition extends { type: infer Type extends keyof AnswerByType }
      ? AnswerByType[Type]
      : never;

/** Checks the definitions and keeps their literal types, from which `Profile` is derived. */
export const defineFields = <const Fields extends Record<string, FieldDefinition>>(
  fields: Fields
): Fields => fields;
