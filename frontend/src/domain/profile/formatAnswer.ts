import type { Benefit } from '../content/benefitSchema';
import { formatQuantity } from '../rules/formatValue';
import { formatDate, formatMonth, formatNumericDate } from '../text/formatDate';
import type { Child } from './fieldDefinition';
import { getQuestion } from './questions';
import { type FieldName, getField, type Profile } from './registry';
import { createAnswerResolver } from './resolveAnswers';

const formatChild = ({ birthMonth, custody }: Child): string =>
  formatMonth(birthMonth) + (custody === 'shared' ? ' (garde alternée)' : '');

const formatList = (items: string[], emptyText: string): string => items.join(', ') || emptyText;

/**
 * Words the answer for a summary row; null when it is unanswered or its field does not apply.
 * `benefits` gives the titles of the benefits already received.
 */
export const formatAnswer = (
  name: FieldName,
  profile: Profile,
  benefits: Record<string, Pick<Benefit, 'title'>>
): string | null => {
  const answer = createAnswerResolver(profile).resolveAnswer(name);
  if (answer.state !== 'answered') return null;

  const { value } = answer;
  const question = getQuestion(name, profile);
  const getLabel = (choice: unknown) =>
    question.choices.find(option => option.value === choice)?.label ?? String(choice);
  switch (question.type) {
    case 'boolean':
      return value ? 'Oui' : 'Non';
    case 'amount':
    case 'integer':
      return formatQuantity(value as number, question.unit);
    case 'date':
      return formatDate(value as string);
    case 'choice':
    case 'commune':
      return getLabel(value);
    case 'multi_choice':
      return formatList((value as string[]).map(getLabel), 'Aucune');
    case 'benefits':
      return formatList(
        (value as string[]).flatMap(code => benefits[code]?.title ?? []),
        'Aucune'
      );
    case 'children':
      return formatList((value as Child[]).map(formatChild), 'Aucun');
    case 'postcode':
    case 'text':
      return value as string;
  }
};

/** Returns the text that prefills the input of a typed field; `parseAnswer` reads it back. */
export const formatInputText = (name: FieldName, profile: Profile): string => {
  const value = profile[name];
  if (value === null) return '';
  if (typeof value === 'number') return value.toFixed(value % 1 ? 2 : 0).replace('.', ',');
  return getField(name).type === 'date' ? formatNumericDate(String(value)) : String(value);
};
