import { fireEventAsync, screen } from '@testing-library/react-native';

import { Stack } from '../../src/navigation/stack';
import AgencyLetterScreen from '../../src/screens/agency/AgencyLetterScreen';
import { saveAgencyCase } from '../../src/stores/followUpStore';
import { saveAnswers } from '../../src/stores/profileStore';
import { renderWithServices } from '../support/renderWithServices';

const exportOpposition = async (reason: string) => {
  const recipient = { name: 'Greffe du tribunal', address: '1 place du Palais' };
  saveAgencyCase('case', {
    notice: {
      regime: 'family',
      kind: 'enforcement_order',
      receivedDate: '2027-01-05',
      amount: null,
      printedDeadline: null,
    },
    amountText: '',
    monthlyPaymentText: '',
    replies: { opposition: { reason, draft: { recipient, reference: '', edit: null } } },
  });
  saveAnswers({
    firstNames: 'Noé',
    birthName: 'Petit',
    addressLine: '8 rue Haute',
    postcode: '59000',
    city: 'Lille',
  });
  const { documents } = await renderWithServices(
    <Stack.Navigator>
      <Stack.Screen
        name="AgencyLetter"
        component={AgencyLetterScreen}
        initialParams={{ caseId: 'case', procedureId: 'procedure', kind: 'opposition' }}
      />
    </Stack.Navigator>
  );

  await fireEventAsync.press(screen.getByRole('button', { name: 'Exporter en PDF' }));
  return documents;
};

it('asks for the grounds of an opposition instead of exporting it', async () => {
  const documents = await exportOpposition(' ');

  expect(screen.getByText(/Sans vos raisons/)).toBeOnTheScreen();
  expect(documents.shareHtmlAsPdf).not.toHaveBeenCalled();
});

it('exports an opposition that states its grounds', async () => {
  const documents = await exportOpposition('J’ai déjà payé.');

  expect(documents.shareHtmlAsPdf).toHaveBeenCalledTimes(1);
});
