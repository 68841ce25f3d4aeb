import type { Notice, ReplyKind } from '../domain/agency/notice';
import AgencyDeadlinesScreen from '../screens/agency/AgencyDeadlinesScreen';
import AgencyLetterScreen from '../screens/agency/AgencyLetterScreen';
import AgencyReplyScreen from '../screens/agency/AgencyReplyScreen';
import { Stack } from './stack';

export type AgencyRoutes = {
  /** The parameters are what is already known of the letter. */
  AgencyReply:
    | { sender?: string | null; amount?: number | null; sheetId?: string; deadline?: string | null }
    | undefined;
  AgencyDeadlines: { notice: Notice };
  AgencyLetter: { caseId: string; procedureId: string; kind: ReplyKind };
};

export const agencyScreens = (
  <Stack.Group>
    <Stack.Screen name="AgencyReply" component={AgencyReplyScreen} />
    <Stack.Screen name="AgencyDeadlines" component={AgencyDeadlinesScreen} />
    <Stack.Screen name="AgencyLetter" component={AgencyLetterScreen} />
  </Stack.Group>
);
