import { stripAccents, wordAround } from '@/domain/common/text';
import { foreseenMistakes } from '@/domain/questions/marking';
import { WORD_CLASSES, type Given, type Question, type QuestionOf } from '@/types/content';

function nearMisses({ text, answer }: QuestionOf<'type'>): string[] {
  const [word] = answer;
  const last = word.length - 1;
  const rightForms = answer.flatMap((spelling) => [spelling, wordAround(text, spelling)]);
  return [
    stripAccents(word),
    word.slice(0, last),
    `${word}s`,
    `${word.slice(0, last)}z`,
    word.replace(/(\p{L})\1/u, '$1'),
    `${word.slice(0, -3)}wwwww`,
  ].filter((miss) => miss && !rightForms.includes(miss));
}

function wrongOrders({ answer, otherOrders, spare }: QuestionOf<'order'>): string[][] {
  const at = answer.indexOf(spare?.rightTile ?? '');
  const withSpare = (spare?.tiles ?? []).map((tile) =>
    answer.map((kept, i) => (i === at ? tile : kept)),
  );
  const swapped = answer
    .slice(1)
    .map((tile, i) => [...answer.slice(0, i), tile, answer[i], ...answer.slice(i + 2)]);
  const valid = [answer, ...otherOrders].map((order) => order.join());
  return [...withSpare, ...swapped.filter((order) => !valid.includes(order.join()))];
}

function oneCardAstray({ answer }: QuestionOf<'sort'>): string[][] {
  return answer.flatMap((bin, at) =>
    WORD_CLASSES.filter((other) => other !== bin).map((other) =>
      answer.map((kept, i) => (i === at ? other : kept)),
    ),
  );
}

/** The wrong answers that a child can give: every one for a choice or a hunt, and the near misses for the other types. */
export function mistakesOf(question: Question): Given[] {
  switch (question.type) {
    case 'mcq':
    case 'findError':
      return question.choices.filter((choice) => choice !== question.answer);
    case 'type':
      return [...foreseenMistakes(question), ...nearMisses(question)];
    case 'sort':
      return oneCardAstray(question);
    case 'order':
      return wrongOrders(question);
  }
}
