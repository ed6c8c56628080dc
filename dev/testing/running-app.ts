import { planAgenda } from '@/learning/agenda';
import { cardOf } from '@/learning/card';
import { coursePrefix, pageKey } from '@/store/keys';
import { activeCourseOf } from '@/store/profile';
import { createStores } from '@/store/stores';

import { createFakeServices } from '../stand-ins/fake-services';
import { TAMIL_TO_KANNADA, times } from './cards';

/** The real stores on a fake device, opened as a launch opens them, with shorthands for tests. */
export async function launch(device = createFakeServices()) {
  const stores = createStores(device);
  await stores.load();
  await stores.clearLeftovers();
  const { values } = device.storage;

  const app = {
    ...device,
    ...stores,
    settings: () => stores.profile.getState().value.settings,
    courses: () => stores.profile.getState().value.courses,
    course: () => activeCourseOf(stores.profile.getState().value),
    deck: (course = app.course()) => stores.deckOf(course),
    cards: (course) => app.deck(course).getState().value.cards,
    agenda: () =>
      planAgenda(app.course().targetScript, app.cards(), app.settings().newPerDay, app.now()),

    grade(phonemeId, grade = 'good') {
      const drawnAtReps = cardOf(app.cards(), phonemeId).reps;
      return app.deck().answer([{ mode: 'flashcard', phonemeId, grade, drawnAtReps }]);
    },

    /** Records a quiz round, a millisecond after the last event, and waits for the sender. */
    async finishQuiz(correct = 8) {
      device.clock.time += 1;
      const counts = { answered: 10, correct };
      await stores.outbox.record({
        name: 'quiz_finished',
        pair: app.course() ?? TAMIL_TO_KANNADA,
        counts,
      });
      await stores.outbox.flush();
    },

    stored: () => Object.fromEntries(values),
    keysOf: (course) => [...values.keys()].filter((key) => key.startsWith(coursePrefix(course.id))),
    /** Every row, from the sealed pages and then the open one. */
    wholeLog(course = app.course()) {
      const { sealedPages, log } = app.deck(course).getState().value;
      const pages = times(sealedPages, (page) => JSON.parse(values.get(pageKey(course.id, page))));
      return [...pages.flatMap(({ rows }) => rows), ...log];
    },

    /** The next launch, or a second tab: new stores on the same storage. */
    launchAgain() {
      device.storage.writesLeft = Infinity;
      device.storage.restartProcess();
      return launch(device);
    },
  };
  return app;
}

/** Past onboarding, on Tamil → Kannada. */
export async function launchWithCourse(device) {
  const app = await launch(device);
  await app.profile.addCourse(TAMIL_TO_KANNADA);
  return app;
}

/** Logs `count` rows, 50 at a time, without changing a card. */
export async function fillLog(app, count) {
  const answers = times(50, () => ({ mode: 'readAloud', phonemeId: 'ka', grade: 'good' }));
  for (let logged = 0; logged < count; logged += answers.length) {
    app.clock.time += 1;
    await app.deck().answer(answers);
  }
}
