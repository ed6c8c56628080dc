import { SCRIPT_IDS } from '../src';
import { allPairs } from '../src/pairs';
import { checkAlphabet, checkLookAlikes, checkTeachingOrder } from './alphabet';
import { gapsIn, type Content, type PairCheck, type ScriptCheck } from './content';
import { checkDifferences, checkJoinedForms, checkRows } from './pair';
import { checkExamples, checkTranscriptions, checkWordCounts, checkWordEntries } from './words';

const SCRIPT_CHECKS: readonly ScriptCheck[] = [
  checkAlphabet,
  checkLookAlikes,
  checkTeachingOrder,
  checkWordEntries,
  checkTranscriptions,
  checkWordCounts,
  checkExamples,
];
const PAIR_CHECKS: readonly PairCheck[] = [checkRows, checkDifferences, checkJoinedForms];

/** One line for each gap, naming the script or pair and the letter or word. */
export function findGaps(content: Content): string[] {
  const inScripts = SCRIPT_IDS.flatMap((script) =>
    SCRIPT_CHECKS.flatMap((check) => [...gapsIn(script, () => check(content, script))]),
  );
  const inPairs = allPairs().flatMap(({ known, target }) =>
    PAIR_CHECKS.flatMap((check) => [
      ...gapsIn(`${known} → ${target}`, () => check(content, known, target)),
    ]),
  );
  return [...inScripts, ...inPairs];
}
