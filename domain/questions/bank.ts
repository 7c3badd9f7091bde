import type { BankFile, Grade, Notion, Question } from '@/types/content';

/** One grade's content, indexed for play. */
export interface Bank {
  grade: Grade;
  /** In teaching order. */
  notions: Notion[];
  questions: Question[];
  notionById: Map<string, Notion>;
  questionById: Map<string, Question>;
}

export function openBank({ grade, notions, exercises }: BankFile): Bank {
  const notionById = new Map(notions.map((notion) => [notion.id, notion]));
  const questions = exercises.flatMap(
    ({ id: exerciseId, notionId, difficulty, questions: bodies }) => {
      const { subject, period } = notionById.get(notionId)!;
      return bodies.map((body): Question => ({
        period,
        ...body,
        exerciseId,
        notionId,
        grade,
        subject,
        difficulty,
      }));
    },
  );
  return {
    grade,
    notions,
    questions,
    notionById,
    questionById: new Map(questions.map((question) => [question.id, question])),
  };
}
