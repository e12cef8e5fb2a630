import { openApp } from './test';

export class ProgressPage {
  constructor(page) {
    this.page = page;
  }

  /** Opens the Progress tab at `segment`, in the `trained` scenario unless `parameters` name another. */
  static async open(page, segment, parameters = {}) {
    await openApp(page, { scenario: 'trained', ...parameters });
    await page.getByRole('tab', { name: 'Progress' }).click();
    const progress = new ProgressPage(page);
    await progress.selectOption(segment);
    return progress;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  pressSheetButton(name) {
    return this.page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name, exact: true })
      .first()
      .click();
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openExercise(name) {
    await this.page.getByRole('searchbox').fill(name);
    await this.pressButton(new RegExp(`^${name}`));
  }

  scrollToHeading(name) {
    return this.page
      .getByRole('heading', { name, exact: true })
      .first()
      .evaluate(heading => heading.scrollIntoView());
  }
}
