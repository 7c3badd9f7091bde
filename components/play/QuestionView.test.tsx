import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EasyReading } from '@/components/ui';
import { mark } from '@/domain/questions/marking';
import { TRANSLATORS } from '@/lib/wording';
import { questionFrom } from '@/testing/fixtures';
import { QuestionView } from './QuestionView';

jest.mock('./SpeakerButton', () => ({ SpeakerButton: () => null, ItemSpeaker: () => null }));

function show(question, { answer = undefined, easy = false } = {}) {
  const onAnswer = jest.fn();
  render(
    <GestureHandlerRootView>
      <EasyReading value={easy}>
        <QuestionView question={question} answer={answer} onAnswer={onAnswer} />
      </EasyReading>
    </GestureHandlerRootView>,
  );
  return onAnswer;
}

const press = (name) => fireEvent.press(screen.getAllByRole('button', { name })[0]);

test('a choice is given at a tap, and the verdict puts the right form in the blank', () => {
  const question = questionFrom('mcq 1', 'Léa [a|à] un vélo.');
  const onAnswer = show(question);
  press('à');
  expect(onAnswer).toHaveBeenCalledWith('à');
  show(question, { answer: { given: 'à', verdict: mark(question, 'à') } });
  expect(screen.getByTestId('sentence')).toHaveTextContent('Léa a un vélo.');
});

test('a hunt offers words, and never punctuation', () => {
  show(questionFrom('findError 1', 'Oui, l’ami [a|à] dit : « Viens ! »'));
  expect(screen.getAllByTestId('word')).toHaveLength(5);
  for (const name of ['Oui', 'l’ami', 'à', 'dit', 'Viens'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('two tiles that read the same are placed apart, and nothing is given before the last', () => {
  const onAnswer = show(questionFrom('order 1', 'Il a le lit le soir.'));
  const place = (label) =>
    fireEvent.press(screen.getAllByTestId('tile').find((tile) => within(tile).queryByText(label)));
  ['Il', 'a', 'le', 'lit', 'le'].forEach(place);
  press('Valider');
  place('soir.');
  press('Valider');
  expect(onAnswer.mock.calls).toEqual([[['Il', 'a', 'le', 'lit', 'le', 'soir.']]]);
});

test('words are sorted by a tap on each and a tap on its bin', () => {
  const question = questionFrom('sort 1', 'un [chat] | il faut [lire] | un [petit] pas');
  const onAnswer = show(question);
  for (const [word, bin] of [
    ['chat', 'verbe'],
    ['lire', 'verbe'],
    ['chat', 'nom'],
    ['petit', 'adjectif'],
  ])
    [new RegExp(`^${word}`), `Boîte ${bin}`].forEach(press);
  press('Valider');
  expect(onAnswer).toHaveBeenCalledWith(question.answer);
});

test('the letter keys write capitals and accents, and spaces alone cannot be given', () => {
  const onAnswer = show(questionFrom('type 1', 'Un bel [été].'));
  ['espace', 'Valider', 'Effacer', 'Majuscule', 'É', 't', 'é', 'Valider'].forEach(press);
  expect(onAnswer.mock.calls).toEqual([['Été']]);
});

test('on a phone, easy reading widens the spaces too', () => {
  show(questionFrom('mcq 1', 'Mon amie [a|à] un très beau vélo.'), { easy: true });
  expect(screen.getByTestId('sentence')).toHaveStyle({ letterSpacing: expect.any(Number) });
  expect(JSON.stringify(screen.toJSON())).toContain('Mon\u2009 amie');
});

test('French counts zero as singular, and a nickname stays text', () => {
  expect([0, 1, 2].map((count) => TRANSLATORS.fr('common.coins', { count }))).toEqual([
    '0 pièce',
    '1 pièce',
    '2 pièces',
  ]);
  expect(
    TRANSLATORS.en('year.report.advice.review', { name: '%{notion}$&', notion: '%{name}' }),
  ).toContain('“%{name}” again with %{notion}$&,');
});
