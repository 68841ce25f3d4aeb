import { chooseOption, getField, getVisibleText, pressButton } from './app';

const CREATED_AT = '2027-01-04T09:00:00.000Z';
const RECORD = { createdAt: CREATED_AT, updatedAt: CREATED_AT };

export const DEPOSIT_CLAIM = {
  ...RECORD,
  id: 'claim',
  type: 'deposit',
  inputs: {
    depositAmount: '800',
    monthlyRent: '600',
    keyReturnDate: '10/10/2026',
    isInventoryMatching: true,
  },
  amountClaimed: 920,
  letters: {
    formal_notice: {
      recipient: { name: 'Agence du Parc', address: '1 place Bellecour\n69002 Lyon' },
      reference: '',
      edit: null,
    },
  },
  sentDate: null,
};

export const buildProcedure = (id, title, values = {}) => ({
  ...RECORD,
  id,
  title,
  benefitCode: null,
  claimId: null,
  state: 'todo',
  steps: [],
  documents: [],
  notes: '',
  declinedTemplateIds: [],
  ...values,
});

export const buildDeadline = (procedureId, label, dueDate) => ({
  ...RECORD,
  id: `${procedureId}-${dueDate}`,
  procedureId,
  label,
  dueDate,
  remindDaysBefore: 3,
  done: false,
  recurrence: null,
  sourceKey: null,
  stepId: null,
  isDateCustomized: false,
});

export const createClaimStores = (...claims) => ({ claims: { claims, drafts: {} } });

export const createProcedureStores = (procedures, deadlines = []) => ({
  procedures: { procedures, deadlines, checkedDocuments: {} },
});

export const openMoneyOwed = async page => {
  const section = page.getByRole('heading', { name: 'Argent à récupérer' }).locator('..');
  await pressButton(section, 'Tout voir');
};

export const openSavedLetter = async page => {
  await openMoneyOwed(page);
  await getVisibleText(page, 'Agence du Parc').click();
};

export const fillDepositForm = async (page, keyReturnDate = '10/10/2026') => {
  await getField(page, 'Dépôt de garantie versé').fill('800');
  await getField(page, 'Loyer mensuel').fill('600');
  await getField(page, 'Date de remise des clés').fill(keyReturnDate);
  await chooseOption(page, 'Oui');
  await pressButton(page, 'Calculer le montant');
};

export const fillBankFeeForm = async page => {
  await chooseOption(page, 'Client sans statut');
  await chooseOption(page, 'Commission d’intervention');
  await getField(page, 'Date de l’incident').fill('05/12/2026');
  await getField(page, 'Frais facturés').fill('10');
  await getField(page, 'Nombre de frais').fill('12');
  await pressButton(page, 'Ajouter des frais');
  await chooseOption(page, 'Rejet de prélèvement');
  await getField(page, 'Date de l’incident').fill('12/12/2026');
  await getField(page, 'Frais facturés').fill('20');
  await getField(page, 'Montant du paiement rejeté').fill('9,99');
  await pressButton(page, 'Calculer le montant');
};

export const fillCddBonusForm = async (page, contractKind) => {
  await chooseOption(page, 'Un employeur privé');
  await chooseOption(page, contractKind);
  await chooseOption(page, 'À la date prévue');
  await getField(page, 'Total brut du contrat').fill('9 000');
  await getField(page, 'Date de la dernière paie').fill('31/12/2026');
  await pressButton(page, 'Calculer le montant');
};
