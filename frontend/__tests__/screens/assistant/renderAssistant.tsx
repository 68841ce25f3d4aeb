import { fireEventAsync, screen } from '@testing-library/react-native';

import { assistantScreens } from '../../../src/navigation/assistantScreens';
import { Stack } from '../../../src/navigation/stack';
import AssistantScreen from '../../../src/screens/assistant/AssistantScreen';
import { loadUserStores } from '../../../src/stores/userStores';
import { createFakeAssistant, UNREACHABLE_ENTITLEMENTS } from '../../support/fakeAssistant';
import { createFakeServices } from '../../support/fakeServices';
import { renderWithServices } from '../../support/renderWithServices';

export const renderAssistant = async (...firstReplies) => {
  const services = createFakeServices({
    assistant: createFakeAssistant(...firstReplies),
    entitlements: UNREACHABLE_ENTITLEMENTS,
  });
  await loadUserStores(services.storage);
  return renderWithServices(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={AssistantScreen} />
      {assistantScreens}
    </Stack.Navigator>,
    services
  );
};

export const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));

export const enterText = (label, text) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export const askQuestion = async text => {
  await enterText('Votre question', text);
  await pressButton('Envoyer la question');
};
