import { formatNumericDate } from '../text/formatDate';
import type { Child, FieldType } from './fieldDefinition';
import { formatInputText } from './formatAnswer';
import { parseAnswer, parseBirthMonth } from './parseAnswer';
import { type FieldName, getField, type Profile } from './registry';
import { createAnswerResolver } from './resolveAnswers';

export interface ChildDraft {
  monthText: string;
  yearText: string;
  custody: Child['custody'];
}

/** What a control holds before validation: typed text, a selection, or null for no selection. */
export type AnswerDraft = string | boolean | string[] | ChildDraft[] | null;

export type DraftResult =
  | { isValid: true; value: Profile[FieldName] }
  /** `childIndex` locates the error in a list of children. */
  | { isValid: false; message: string; childIndex?: number };

const TYPED_FIELD_TYPES: FieldType[] = ['amount', 'integer', 'date', 'postcode', 'text'];

const toChildDraft = ({ birthMonth, custody }: Child): ChildDraft => {
  const [monthText = '', yearText = ''] = formatNumericDate(birthMonth).split('/');
  return { monthText, yearText, custody };
};

export const createDraft = (name: FieldName, profile: Profile): AnswerDraft => {
  const { type } = getField(name);
  if (TYPED_FIELD_TYPES.includes(type)) return formatInputText(name, profile);

  const answer = createAnswerResolver(profile).resolveAnswer(name);
  if (answer.state !== 'answered')
    return type === 'multi_choice' || type === 'benefits' ? [] : null;
  return type === 'children'
    ? (answer.value as Child[]).map(toChildDraft)
    : (answer.value as AnswerDraft);
};

const parseChildren = (drafts: ChildDraft[], today: string): DraftResult => {
  const children: Child[] = [];
  for (const [childIndex, { monthText, yearText, custody }] of drafts.entries()) {
    const birthMonth = parseBirthMonth(`${monthText}/${yearText}`, today);
    if (!birthMonth.isValid) return { isValid: false, message: birthMonth.message, childIndex };
    children.push({ birthMonth: birthMonth.value, custody });
  }
  return { isValid: true, value: children };
};

export const parseDraft = (name: FieldName, draft: AnswerDraft, today: string): DraftResult => {
  const { type } = getField(name);
  if (draft === null) return { isValid: false, message: 'Choisissez une réponse.' };
  if (type === 'children') return parseChildren(draft as ChildDraft[], today);
  if (TYPED_FIELD_TYPES.includes(type)) return parseAnswer(name, draft as string, today);
  return { isValid: true, value: draft as Profile[FieldName] };
};
