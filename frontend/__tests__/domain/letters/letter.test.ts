import {
  editLetterBody,
  EMPTY_LETTER_DRAFT,
  getLetterBody,
  isEditOutdated,
  keepLetterEdit,
  type Letter,
  listMissingLetterFields,
} from '../../../src/domain/letters/letter';
import { renderLetterHtml } from '../../../src/domain/letters/renderLetterHtml';

const CONTENT = { subject: 'relance', body: 'Vous me devez 920 €.' };
const UPDATED_CONTENT = { ...CONTENT, body: 'Vous me devez 980 €.' };
const EDITED_DRAFT = editLetterBody(EMPTY_LETTER_DRAFT, CONTENT, 'Mon texte');
const LETTER: Letter = {
  ...CONTENT,
  sender: { name: 'Léa Martin', addressLine: '3 rue des Lilas', postcode: '69003', city: 'Lyon' },
  recipient: { name: 'Agence du Parc', address: '1 place Bellecour\n69002 Lyon' },
  reference: '',
  date: '2027-02-01',
};

describe('letter edits', () => {
  it('follows the generated body until the user edits it', () => {
    expect(getLetterBody(EMPTY_LETTER_DRAFT, UPDATED_CONTENT)).toBe('Vous me devez 980 €.');
  });

  it('keeps an edit when the generated body changes', () => {
    expect(getLetterBody(EDITED_DRAFT, UPDATED_CONTENT)).toBe('Mon texte');
  });

  it('reports an edit made before the generated body changed, even after more typing', () => {
    const draft = editLetterBody(EDITED_DRAFT, UPDATED_CONTENT, 'Mon texte.');

    expect(isEditOutdated(draft, UPDATED_CONTENT)).toBe(true);
  });

  it('stops reporting an edit that the user chose to keep', () => {
    const draft = keepLetterEdit(EDITED_DRAFT, UPDATED_CONTENT);

    expect(isEditOutdated(draft, UPDATED_CONTENT)).toBe(false);
  });

  it('lists the blank fields', () => {
    const letter = {
      ...LETTER,
      sender: { ...LETTER.sender, city: '' },
      recipient: { name: 'A', address: ' ' },
    };

    expect(listMissingLetterFields(letter)).toEqual(['sender', 'recipientAddress']);
  });
});

describe('renderLetterHtml', () => {
  it('writes the place and date in French', () => {
    expect(renderLetterHtml(LETTER)).toContain('Lyon, le 1er février 2027');
  });

  it('escapes markup in every text of the user', () => {
    const markup = '<img src=x>';
    const sender = { name: markup, addressLine: markup, postcode: markup, city: markup };
    const recipient = { name: markup, address: markup };

    const html = renderLetterHtml({
      ...LETTER,
      sender,
      recipient,
      subject: markup,
      body: markup,
      reference: markup,
    });

    expect(html).not.toContain('<img');
    expect(html).toContain('<p>&lt;img src=x&gt;</p>');
  });
});
