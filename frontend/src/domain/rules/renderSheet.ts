import { EMPTY_PROFILE } from '../profile/registry';
import type { Ruleset } from './definitions';
import { Evaluator } from './evaluator';
import { renderTemplate } from './placeholders';

/** Replaces the `{name}` placeholders of a sheet's body with the values in force on `date`. */
export const renderSheetBody = (body: string, ruleset: Ruleset, date: string): string =>
  renderTemplate(body, new Evaluator(EMPTY_PROFILE, ruleset, date)).text;
