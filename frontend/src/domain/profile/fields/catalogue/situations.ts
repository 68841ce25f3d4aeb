/** Life events that open follow-up questions, which are asked after the first result. */
export const CATALOGUE_SITUATIONS = {} as const;
