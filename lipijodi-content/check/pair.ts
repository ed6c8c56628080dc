import type { ComparisonRow, ScriptId, Spelling } from '../src';
import { gapsIn, named, type Content } from './content';
import { checkSentence, checkSpelling } from './text';

const MIN_DIFFERENCES = 2;
/** The capacity of a Letter Detail tile. */
const MAX_LABEL_LENGTH = 8;

export function* checkRows(content: Content, known: ScriptId, target: ScriptId): Iterable<string> {
  const labels = new Set<string>();

  function* checkRow(row: ComparisonRow): Iterable<string> {
    yield* checkSpelling(row.knownGlyph, known);
    yield* checkBothSides(row.face, known, target);
    if (row.note !== null) yield* checkWording(content, row.note, [known, target]);
    else if (!row.exact) yield 'neither an exact match nor a note';
    for (const label of new Set([row.label, row.face.label])) {
      if (label === '' || labels.has(label)) yield `the label "${label}" is empty or taken`;
      labels.add(label);
    }
  }

  for (const letter of content.lettersOf(target)) {
    yield* gapsIn(named(letter), () => checkRow(content.rowOf(known, target, letter.phonemeId)));
  }
}

export function* checkDifferences(
  content: Content,
  known: ScriptId,
  target: ScriptId,
): Iterable<string> {
  const lines = content.scriptDifferences(known, target);
  if (lines.length < MIN_DIFFERENCES) yield `fewer than ${MIN_DIFFERENCES} differences`;
  for (const line of lines) yield* checkWording(content, line, [known, target]);
}

export function* checkJoinedForms(
  content: Content,
  known: ScriptId,
  target: ScriptId,
): Iterable<string> {
  const forms = content.joinedForms(known, target);
  if (forms.length === 0) yield 'no joined forms';
  for (const form of forms) {
    yield* gapsIn(form.text, () => checkBothSides(form, known, target));
    if (form.label === '' || form.label.length > MAX_LABEL_LENGTH) {
      yield `${form.text}: the label "${form.label}" must have 1 to ${MAX_LABEL_LENGTH} characters`;
    }
  }
}

function* checkBothSides(spelling: Spelling, known: ScriptId, target: ScriptId): Iterable<string> {
  yield* checkSpelling(spelling.text, target);
  yield* checkSpelling(spelling.knownText, known);
}

function* checkWording(content: Content, sentence: string, pair: ScriptId[]): Iterable<string> {
  yield* checkSentence(sentence);
  if (content.scriptRuns(sentence).some(({ scriptId }) => scriptId && !pair.includes(scriptId))) {
    yield `written for another pair: ${sentence}`;
  }
}
