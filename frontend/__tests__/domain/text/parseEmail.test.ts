import { parseEmail } from '../../../src/domain/text/parseEmail';

it.each([
  [' Camille@Exemple.FR ', 'camille@exemple.fr'],
  ["o'neil+aides@mail.exemple.fr", "o'neil+aides@mail.exemple.fr"],
])('reads %s', (text, expectedEmail) => {
  expect(parseEmail(text)).toBe(expectedEmail);
});

it.each(['', 'camille', 'camille@exemple', 'camille@exemple,fr', 'ca mille@exemple.fr'])(
  'refuses "%s"',
  text => {
    expect(parseEmail(text)).toBeNull();
  }
);
