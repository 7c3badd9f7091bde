import { questionFrom } from '@/testing/fixtures';
import { periodOfWord } from './decoding';

test.each([
  [1, 'vélo lune ami mur roue rat souris les elle Léo lama roux vis'],
  [2, 'moto chat roi pomme loup mère sac dans avec mille table bébé'],
  [3, 'lapin mer sel gare quatre feu jaune lait ici terre ses zéro'],
  [4, 'jambe bateau chien hibou rose page rocher jouet lisent'],
  [5, 'fille soleil taxi ligne photo œuf nez crayon potion kiwi femme Chloé chorale'],
])('period %i reads %s', (period, words) => {
  expect(words.split(' ').filter((word) => periodOfWord(word) !== period)).toEqual([]);
});

test.each([
  ['mcq 1', '🐱 -> [vélo|lune]', 1],
  ['mcq 1', '🐱 -> [chat|lune]', 2],
  ['mcq 1', '🐰 [l|m]apin', 1],
  ['mcq 1', 'say: -\n[l|m]apin', 3],
  ['mcq 1', 'say: {choices}\n-> [lapin|bateau]', 1],
  ['order 1', '🐑 mou+ton', 3],
  ['type 1', '🐱 un [chat]', 2],
  ['findError 1', '[Le|le] chat lit.', 2],
])('%s %j is in period %i', (heading, line, period) => {
  expect(questionFrom(heading, line, 'cp.spelling.essai').period).toBe(period);
});

test('a beginner gets a few tiles, with the letters of every option', () => {
  const { letterTiles } = questionFrom(
    'type 1',
    'prompt: Écris _o_ ou _eau_.\nun vél[o]',
    'cp.spelling.essai',
  );
  expect(letterTiles).toHaveLength(6);
  expect(letterTiles).toEqual(expect.arrayContaining([...'oeau']));
});
