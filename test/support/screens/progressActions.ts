import { pressControl, renderApp } from '../renderApp';

/** Renders the app and opens `segment` of the Progress tab. */
export async function openSegment(segment, scenario = 'two-workouts') {
  const app = await renderApp({ scenario });
  await pressControl('Progress', 'tab');
  await pressControl(segment, 'radio');
  return app;
}
