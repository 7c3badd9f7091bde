import { stripAccents, wordAround } from '@/domain/common/text';
import { WORD_CLASSES, type Given, type Question } from '@/types/content';

function nearMisses(word: string): string[] {
  const last = word.length - 1;
  return [
    stripAccents(word),
    word.slice(0, last),
    `${word}s`,
    `${word.slice(0, last)}z`,
    word.replace(/(\p{L})\1/u, '$1'),
    `${word.slice(0, -3)}wwwww`,
  ];
}

/** The wrong answers that a child can give: every one for a choice or a hunt, and the near misses for the other types. */
export function mistakesOf(question: Question): Given[] {
  switch (question.type) {
    case 'mcq':
    case 'findError':
      return question.choices.filter((choice) => choice !== question.answer);
    case 'type':
      return [
        ...Object.keys(question.remarks),
        ...nearMisses(question.answer[0]).filter(
          (miss) =>
            miss &&
            !question.answer.some((spelling) =>
              [spelling, wordAround(question.text, spelling)].includes(miss),
            ),
        ),
      ];
    case 'sort':
      return question.answer.flatMap((bin, at) =>
        WORD_CLASSES.filter((other) => other !== bin).map((other) =>
          question.answer.map((kept, i) => (i === at ? other : kept)),
        ),
      );
    case 'order': {
      const valid = [question.answer, ...question.otherOrders].map((order) => order.join());
      const swapped = question.answer
        .slice(1)
        .map((_, at) =>
          question.answer.map((tile, i, tiles) =>
            i === at ? tiles[i + 1] : i === at + 1 ? tiles[at] : tile,
          ),
        );
      return swapped.filter((order) => !valid.includes(order.join()));
    }
  }
}
