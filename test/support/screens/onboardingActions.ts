import { QUESTION_IDS } from '../../../src/domain/onboarding/onboardingDraft';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl, renderApp } from '../renderApp';

/** Renders a fresh install whose clock stands at the ISO `time`. */
export function renderFreshInstall(time) {
  const services = createFakeServices();
  services.clock.setTime(time);
  return renderApp({ services });
}

/** Goes from the welcome page to the last page with Mon, Wed and Fri, 17:00 to 20:00. */
export async function acceptDefaultAnswers() {
  await pressControl('Get started');
  for (let index = 0; index < QUESTION_IDS.length; index += 1) {
    await pressControl('Continue');
  }
}
