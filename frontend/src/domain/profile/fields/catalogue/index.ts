/** Fields that the first questionnaire never asks: « Affiner » does, when a result needs them. */
export const CATALOGUE_FIELDS = {};
