export interface Score {
  answered: number;
  correct: number;
}

export function scoreOf(results: readonly boolean[]): Score {
  return { answered: results.length, correct: results.filter(Boolean).length };
}

export function percentCorrect({ answered, correct }: Score): number {
  return Math.round((100 * correct) / answered);
}
