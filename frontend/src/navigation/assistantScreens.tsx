import TopicScreen from '../screens/assistant/TopicScreen';
import FactSheetScreen from '../screens/sheets/FactSheetScreen';
import SheetListScreen from '../screens/sheets/SheetListScreen';
import { Stack } from './stack';

export type AssistantRoutes = {
  Topic: { topicId: string };
  SheetList: undefined;
  FactSheet: { sheetId: string };
};

export const assistantScreens = (
  <Stack.Group>
    <Stack.Screen name="Topic" component={TopicScreen} />
    <Stack.Screen name="SheetList" component={SheetListScreen} />
    <Stack.Screen name="FactSheet" component={FactSheetScreen} />
  </Stack.Group>
);
