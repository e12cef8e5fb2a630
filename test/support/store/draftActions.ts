import { acceptDraft } from '../../../src/store/planner/acceptDraft';
import { buildDraft, buildOneDayDraft } from '../../builders/draftBuilders';

export function receiveDraft(app, draft, options) {
  app.network.queuedResponses.push({ status: 200, body: draft });
  return app.generatePlan(options);
}

export async function acceptExercises(app, ...exerciseOverrides) {
  await receiveDraft(app, buildOneDayDraft(...exerciseOverrides));
  await app.store.dispatch(acceptDraft());
  return app.listDays()[0].exercises;
}

/** Receives the current plan as a draft, after `editDays` has mutated its days. */
export async function receiveAdjustment(app, editDays) {
  const { days } = structuredClone(
    (await app.buildRequest({ isAdjustment: true })).body.context.currentPlan,
  );
  days.flatMap(day => day.exercises).forEach(exercise => (exercise.startingWeight = '20'));
  editDays(days);
  await receiveDraft(app, buildDraft({ days }), { isAdjustment: true });
}
