import { createTestStore } from '../../../../test/support/createTestStore';
import { buildStarterPlan } from '../../../data/templates/starterPlan';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { selectActiveProgram, selectPreferences, selectPrograms } from '../../log/logSelectors';
import { updatePreferences } from '../../log/logThunks';
import { createProgram } from '../../plan/programThunks';
import { saveAnswers } from '../answerThunks';
import { completeOnboarding, saveDraft } from '../onboardingThunks';

describe('completeOnboarding', () => {
  it('saves the answers and a plan on the gym days', async () => {
    const { store } = await createTestStore();
    const answers = { units: 'lb', gymDays: [2, 6], goal: 'strength' };
    await store.dispatch(saveDraft({ answers }));

    await store.dispatch(completeOnboarding());

    expect(selectPreferences(store.getState())).toMatchObject(answers);
    expect(selectActiveProgram(store.getState())).toMatchObject({
      startsOn: '2027-01-12',
      days: [{ weekday: 2 }, { weekday: 6 }],
    });
  });

  it('keeps the preferences that an import wrote after an answer', async () => {
    const { store } = await createTestStore();
    await store.dispatch(saveDraft({ answers: { goal: 'lean' } }));
    await store.dispatch(updatePreferences({ goal: 'strength', units: 'lb' }));

    await store.dispatch(completeOnboarding());

    expect(selectPreferences(store.getState())).toMatchObject({ goal: 'strength', units: 'lb' });
  });

  it('moves an imported program onto the answered gym days', async () => {
    const { store } = await createTestStore();
    const outline = buildStarterPlan({ ...DEFAULT_PREFERENCES, gymDays: [2, 4] });
    await store.dispatch(createProgram(outline, { source: 'manual', active: true }));
    await store.dispatch(saveDraft({ answers: { gymDays: [3, 6] } }));

    await store.dispatch(completeOnboarding());

    expect(selectPrograms(store.getState())).toMatchObject([
      { days: [{ weekday: 3 }, { weekday: 6 }] },
    ]);
  });

  it('keeps the saved program when it is repeated after a kill', async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(saveDraft({ step: 7 }));
    services.keyValueStore.remainingWriteCount = 1;
    await store.dispatch(completeOnboarding());
    services.keyValueStore.remainingWriteCount = Infinity;
    const { store: relaunchedStore } = await createTestStore({ services });

    await relaunchedStore.dispatch(completeOnboarding());

    expect(selectPrograms(relaunchedStore.getState())).toEqual([
      selectActiveProgram(store.getState()),
    ]);
  });
});

describe('saveAnswers', () => {
  it('keeps the earlier program as an inactive one when it creates a plan', async () => {
    const { store } = await createTestStore({ scenario: 'two-workouts' });

    await store.dispatch(saveAnswers({ gymDays: [3] }, 'create'));

    expect(selectPrograms(store.getState())).toMatchObject([
      { active: false },
      { active: true, days: [{ weekday: 3 }] },
    ]);
  });
});
