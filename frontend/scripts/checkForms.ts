// Usage: checkForms.ts DIRECTORY [OUTPUT_DIRECTORY]
// Fills every published form from the blank PDFs in DIRECTORY, and reads each value back.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { releaseSchema } from '../src/domain/content/releaseSchema';
import { fillForm } from '../src/domain/forms/fillForm';
import { type FormAnswer, listOfferedForms, planForm } from '../src/domain/forms/planForm';
import { EMPTY_PROFILE, type Profile } from '../src/domain/profile/registry';
import bundledRelease from '../src/generated/bundledRelease.json';
import { readFieldValues, readVisibleText } from './forms/readFormText';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

const PROFILE: Profile = {
  ...EMPTY_PROFILE,
  birthName: "Nguyễn-Łukasz d'Œuf",
  firstNames: 'Zoé',
  birthDate: '1961-05-14',
  addressLine: '12 bis rue de l’Église, bât. B & C <script>',
  postcode: '91000',
  city: 'Évry-Courcouronnes',
  hasPartner: true,
  partnerBirthDate: '1958-11-30',
  children: [{ birthMonth: '2012-03', custody: 'full' }],
  employment: 'employed',
  monthlyNetIncome: 950.8,
  partnerEmployment: 'retired',
  partnerIncome: 1250,
  monthlyChildSupport: 120,
};

/** Cells hold no slash, and Poppler puts spaces between them. */
const removeSeparators = (text: string): string => text.replace(/[\s/]/g, '');

const readTemplates = (directory: string): Map<string, Uint8Array> =>
  new Map(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.pdf'))
      .map(fileName => readFileSync(path.join(directory, fileName)))
      .map(bytes => [createHash('sha256').update(bytes).digest('hex'), bytes])
  );

const listUnreadableLabels = async (
  answers: FormAnswer[],
  bytes: Uint8Array
): Promise<string[]> => {
  const fieldValues = await readFieldValues(bytes);
  const visibleText = removeSeparators(readVisibleText(bytes));

  const isReadBack = ({ entry, text }: FormAnswer): boolean => {
    const expectedText = removeSeparators(text);
    if (entry.layout === 'position') return visibleText.includes(expectedText);

    const values = entry.fieldNames.map(name => removeSeparators(fieldValues[name] ?? ''));
    return entry.layout === 'cells'
      ? values.join('') === expectedText
      : values.every(value => value === expectedText) && visibleText.includes(expectedText);
  };
  return answers.filter(answer => !isReadBack(answer)).map(({ entry }) => entry.label);
};

const checkForms = async (directory: string, outputDirectory?: string): Promise<void> => {
  const { benefits, forms } = releaseSchema.parse(bundledRelease);
  const templates = readTemplates(directory);
  const fontBytes = readFileSync(FONT_PATH);

  for (const [code, benefit] of Object.entries(benefits)) {
    for (const { id, template } of listOfferedForms(benefit, forms)) {
      const templateBytes = templates.get(template.sha256);
      if (!templateBytes) throw new Error(`no PDF in ${directory} has the sha256 of form ${id}`);

      const plan = planForm(template, code, PROFILE);
      const startTime = performance.now();
      const initialUsage = process.cpuUsage();
      const { bytes } = await fillForm(templateBytes, fontBytes, plan);
      const durationMs = Math.round(performance.now() - startTime);
      const cpuMs = Math.round(process.cpuUsage(initialUsage).user / 1000);

      const unreadableLabels = await listUnreadableLabels(plan.answers, bytes);
      const readCount = plan.answers.length - unreadableLabels.length;
      console.log(
        `${id} for ${code}: ${readCount} of ${plan.answers.length} values read back, ` +
          `filled in ${durationMs} ms, CPU ${cpuMs} ms`
      );
      if (unreadableLabels.length > 0) {
        console.error(`form ${id} does not show: ${unreadableLabels.join(', ')}`);
        process.exitCode = 1;
      }
      if (outputDirectory) {
        mkdirSync(outputDirectory, { recursive: true });
        writeFileSync(path.join(outputDirectory, `${id}_${code}.pdf`), bytes);
      }
    }
  }
};

const [directory, outputDirectory] = process.argv.slice(2);
if (directory === undefined) {
  console.error('usage: checkForms.ts DIRECTORY [OUTPUT_DIRECTORY]');
  process.exit(2);
}
void checkForms(directory, outputDirectory);
