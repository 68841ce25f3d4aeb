import {
  findFirstUnansweredScreen,
  listQuestionnaireScreens,
} from '../../../src/domain/profile/questionnaire';
import { listFileSections } from '../../../src/domain/profile/questions';
import { EMPTY_PROFILE, FIELD_NAMES, getField } from '../../../src/domain/profile/registry';
import { buildProfile } from '../../support/rulesets';

const TWO_ZONES = { postcode: '13330' };

const listConditionFields = (conditions = []) =>
  conditions.flatMap(condition =>
    condition.anyOf ? listConditionFields(condition.anyOf) : [condition.field]
  );

it.each([
  ['a single employed tenant', {}, 12],
  ['a student in a flat share', { employment: 'student', isSharedHousing: true }, 16],
  ['a single parent of two', { childrenAges: [4, 9], employment: 'jobseeker' }, 18],
])('keeps %s within the limit, commune included', (_name, answers, limit) => {
  const screens = listQuestionnaireScreens(buildProfile({ ...TWO_ZONES, ...answers }));

  expect(screens.length).toBeLessThanOrEqual(limit);
});

it('opens the follow-up of a ticked situation', () => {
  const screens = listQuestionnaireScreens(buildProfile({ situations: ['disability'] }));

  expect(screens.map(screen => screen.id)).toContain('disabilityLevel');
});

it('gives a screen the same progress whatever the answers', () => {
  const getProgress = profile =>
    listQuestionnaireScreens(profile).find(screen => screen.id === 'postcode').progress;

  expect(getProgress(buildProfile({ hasPartner: true }))).toBe(getProgress(EMPTY_PROFILE));
});

it('increases the progress at each screen', () => {
  const screens = listQuestionnaireScreens(
    buildProfile({ hasPartner: true, situations: ['studies'] })
  );

  expect(screens.slice(1).every((screen, index) => screen.progress > screens[index].progress)).toBe(
    true
  );
});

it('resumes at the first question that is neither answered nor skipped', () => {
  const profile = { ...EMPTY_PROFILE, birthDate: '1990-06-15', hasPartner: false };

  expect(findFirstUnansweredScreen(profile, ['residenceStatus']).id).toBe('children');
});

it('has nothing to resume once every question is answered', () => {
  expect(findFirstUnansweredScreen(buildProfile({ receivedBenefits: [] }))).toBeUndefined();
});

it('hides the fields that do not apply from the file', () => {
  const sections = listFileSections(buildProfile({ housingStatus: 'owner' }));

  expect(sections.flatMap(section => section.fields)).not.toContain('monthlyRent');
});

it('makes fields depend only on declared fields', () => {
  const names = FIELD_NAMES.flatMap(name => listConditionFields(getField(name).appliesWhen));

  expect(names.filter(name => !FIELD_NAMES.includes(name))).toEqual([]);
});
