import { categorySchema, type Category } from '../content/commonSchema';
import type { Release } from '../content/releaseSchema';

export interface SheetGroup {
  category: Category;
  sheetIds: string[];
}

const titleCollator = new Intl.Collator('fr');

/** Groups the sheets by category, each group in the alphabetical order of its titles. */
export const groupSheets = (sheets: Release['sheets']): SheetGroup[] => {
  const entries = Object.entries(sheets).sort(([, first], [, second]) =>
    titleCollator.compare(first.title, second.title)
  );
  return categorySchema.options
    .map(category => ({
      category,
      sheetIds: entries.filter(([, sheet]) => sheet.category === category).map(([id]) => id),
    }))
    .filter(({ sheetIds }) => sheetIds.length > 0);
};
