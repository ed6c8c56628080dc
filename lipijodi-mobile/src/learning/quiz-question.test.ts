import { carriersOf, comparison, faceOf, rowOf } from 'lipijodi-content';
import { expect, test } from 'vitest';

import { buildQuestion, isRight } from '@/learning/quiz-question';
import { shuffle } from '@/learning/random';

import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import { ALL_PAIRS, overSeeds, TAMIL_TO_KANNADA } from '../../../dev/testing/cards';

const DIRECTIONS = ['toKnown', 'toTarget'];
const random = seededRandom(1);

/** Every letter of every pair in both directions; a sign on its usual carrier and on two others. */
const QUESTIONS = ALL_PAIRS.flatMap((pair) =>
  comparison(pair.knownScript, pair.targetScript).flatMap((row) => {
    const { phonemeId } = row;
    const carriers = shuffle(carriersOf(pair.targetScript, phonemeId), random).slice(0, 2);
    return [undefined, ...carriers].flatMap((carrierId) =>
      DIRECTIONS.map((direction) => ({
        ...pair,
        row,
        carrierId,
        ...buildQuestion(pair, { phonemeId, carrierId, direction }, random),
      })),
    );
  }),
);

const idsOf = ({ options }) => options.map(({ phonemeId }) => phonemeId);
const glyphOf = (face, direction) => (direction === 'toKnown' ? face.knownText : face.text);
const rowIn = ({ knownScript, targetScript }, id) => rowOf(knownScript, targetScript, id);

const questionsWithout = (holds) =>
  QUESTIONS.filter((question) => !holds(question)).map(
    (q) => `${q.knownScript} ${q.direction} ${q.answer.face.text}: ${idsOf(q)}`,
  );

const askInKannada = (request) =>
  overSeeds(30, (seeded) => buildQuestion(TAMIL_TO_KANNADA, request, seeded));

test('every question offers four different glyphs', () => {
  const holds = ({ options, direction }) =>
    options.length === 4 && new Set(options.map(({ face }) => glyphOf(face, direction))).size === 4;
  expect(questionsWithout(holds)).toEqual([]);
});

test('exactly one option is marked right', () => {
  const holds = (question) => question.options.filter((one) => isRight(question, one)).length === 1;
  expect(questionsWithout(holds)).toEqual([]);
});

test('no wrong option reads as the answer does', () => {
  const reading = ({ face }) => `${face.knownText} ${face.label}`;
  const holds = ({ options, answer }) =>
    options.filter((option) => reading(option) === reading(answer)).length === 1;
  expect(questionsWithout(holds)).toEqual([]);
});

test('a close look-alike is left out only if its glyph is on offer already', () => {
  const isCovered = (question, id) => {
    const { knownScript, targetScript, carrierId, direction, options } = question;
    if (direction === 'toTarget') return idsOf(question).includes(id);
    const carrier = carriersOf(targetScript, id).includes(carrierId) ? carrierId : undefined;
    const { knownText } = faceOf(knownScript, targetScript, id, carrier);
    const { knownGlyph } = rowIn(question, id);
    return options.some(
      ({ phonemeId, face }) =>
        face.knownText === knownText || rowIn(question, phonemeId).knownGlyph === knownGlyph,
    );
  };
  const holds = (question) =>
    question.row.lookAlikes.slice(0, 3).every((id) => isCovered(question, id));
  expect(questionsWithout(holds)).toEqual([]);
});

test('the other options are of the same category, unless it is the marks', () => {
  const holds = ({ row, ...question }) =>
    row.category === 'mark' ||
    idsOf(question).every(
      (id) => row.lookAlikes.includes(id) || rowIn(question, id).category === row.category,
    );
  expect(questionsWithout(holds)).toEqual([]);
});

test.each(DIRECTIONS)('%s: ಬ comes with ವ', (direction) => {
  for (const question of askInKannada({ phonemeId: 'ba', direction }))
    expect(idsOf(question)).toContain('va');
});

test('the prompt “த dha” offers both ದ and ಧ', () => {
  const [question] = askInKannada({ phonemeId: 'dha', direction: 'toTarget' });
  expect(question.answer.face).toEqual({ text: 'ಧ', knownText: 'த', label: 'dha' });
  expect(idsOf(question)).toContain('da');
});

test('the signs that fill a question sit on the answer’s consonant, though some cannot', () => {
  const questions = askInKannada({ phonemeId: 'sign-aa', carrierId: 'nna', direction: 'toTarget' });
  const { lookAlikes } = rowOf('taml', 'knda', 'sign-aa');
  const fillers = questions
    .flatMap(({ options }) => options)
    .filter(({ phonemeId }) => !lookAlikes.includes(phonemeId));
  expect(new Set(fillers.map(({ face }) => face.text[0]))).toEqual(new Set(['ಣ']));
});

test('the answer may stand in any of the four places', () => {
  const places = askInKannada({ phonemeId: 'ba', direction: 'toKnown' }).map((question) =>
    idsOf(question).indexOf('ba'),
  );
  expect(new Set(places)).toEqual(new Set([0, 1, 2, 3]));
});
