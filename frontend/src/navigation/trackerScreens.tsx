import type { ClaimType } from '../domain/claims/assessment';
import type { ClaimLetterKind } from '../domain/claims/writeClaimLetter';
import ClaimFormScreen from '../screens/claims/ClaimFormScreen';
import ClaimLetterScreen from '../screens/claims/ClaimLetterScreen';
import MoneyOwedScreen from '../screens/claims/MoneyOwedScreen';
import ProcedureDetailScreen from '../screens/tracker/ProcedureDetailScreen';
import { Stack } from './stack';

export type TrackerRoutes = {
  ProcedureDetail: { procedureId: string };
  MoneyOwed: undefined;
  /** Without `claimId`, the form starts a new claim. */
  ClaimForm: { type: ClaimType; claimId?: string };
  ClaimLetter: { claimId: string; kind: ClaimLetterKind };
};

export const trackerScreens = (
  <Stack.Group>
    <Stack.Screen name="ProcedureDetail" component={ProcedureDetailScreen} />
    <Stack.Screen name="MoneyOwed" component={MoneyOwedScreen} />
    <Stack.Screen name="ClaimForm" component={ClaimFormScreen} />
    <Stack.Screen name="ClaimLetter" component={ClaimLetterScreen} />
  </Stack.Group>
);
