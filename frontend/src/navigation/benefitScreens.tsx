import BenefitDetailScreen from '../screens/benefits/BenefitDetailScreen';
import ResultsScreen from '../screens/benefits/ResultsScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import QuestionnaireScreen from '../screens/profile/QuestionnaireScreen';
import RefineScreen from '../screens/profile/RefineScreen';
import { Stack } from './stack';

export type BenefitRoutes = {
  Onboarding: undefined;
  Questionnaire: undefined;
  Refine: undefined;
  Results: undefined;
  BenefitDetail: { code: string };
};

/** A swipe would leave the whole questionnaire, where users expect the previous question. */
const QUESTION_OPTIONS = { gestureEnabled: false };

export const benefitScreens = (
  <Stack.Group>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} options={QUESTION_OPTIONS} />
    <Stack.Screen name="Refine" component={RefineScreen} options={QUESTION_OPTIONS} />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="BenefitDetail" component={BenefitDetailScreen} />
  </Stack.Group>
);
