import { FAMILY_FIELDS } from './family';
import { HEALTH_FIELDS } from './health';
import { HOUSING_PROJECT_FIELDS } from './housing';
import { LIFE_EVENT_FIELDS } from './lifeEvents';
import { WORK_FIELDS } from './work';
import { YOUTH_FIELDS } from './youth';

/** Fields that the first questionnaire never asks: « Affiner » does, when a result needs them. */
export const CATALOGUE_FIELDS = {
  ...HOUSING_PROJECT_FIELDS,
  ...WORK_FIELDS,
  ...YOUTH_FIELDS,
  ...FAMILY_FIELDS,
  ...HEALTH_FIELDS,
  ...LIFE_EVENT_FIELDS,
};
