import { buildSheetIndex, searchSheets } from '../../../src/domain/sheets/searchSheets';

const index = buildSheetIndex({
  sheets: {
    moving: { title: 'Déménager', keywords: [], body: 'Réclamez votre dépôt de garantie.' },
    deposit: { title: 'Dépôt de garantie', keywords: ['caution'], body: 'Un mois de délai.' },
    housing: { title: 'Aide au logement (APL)', keywords: [], body: 'Elle dépend du loyer.' },
    insurance: { title: 'Assurance maladie', keywords: [], body: 'Vos soins.' },
    solidarity: { title: 'Allocation de solidarité (ASS)', keywords: [], body: 'Fin de droits.' },
    rsa: { title: 'RSA', keywords: [], body: 'Un minimum.' },
  },
  searchLists: { acronyms: { synonyms: { rmi: 'RSA', 'revenu de solidarité active': 'RSA' } } },
});

it.each([
  ['missing accents', 'demenager', 'moving'],
  ['capitals', 'DÉMÉNAGER', 'moving'],
  ['an acronym with dots', 'A.P.L.', 'housing'],
  ['a dictated acronym', 'a p l', 'housing'],
  ['a former acronym', 'rmi', 'rsa'],
  ['the full name of an acronym', 'revenu de solidarite active', 'rsa'],
  ['a keyword', 'caution', 'deposit'],
  ['a plural', 'loyers', 'housing'],
  ['a misspelled word beside a correct one', 'alocation logement', 'housing'],
  ['an unfinished word', 'logem', 'housing'],
  ['a sentence with an unknown word', 'comment récupérer mon dépôt de garantie', 'deposit'],
])('tolerates %s', (_description, query, expectedId) => {
  expect(searchSheets(index, query)[0]).toBe(expectedId);
});

it('ranks a title above a mention in a body', () => {
  expect(searchSheets(index, 'dépôt')).toEqual(['deposit', 'moving']);
});

it('ranks an acronym above a word that starts with it', () => {
  expect(searchSheets(index, 'ass')).toEqual(['solidarity', 'insurance']);
});

it.each(['xylophone', 'de la', '(.*', ''])('finds nothing for « %s »', query => {
  expect(searchSheets(index, query)).toEqual([]);
});
