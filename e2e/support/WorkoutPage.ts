import { PlanEditorPage } from './PlanEditorPage';
import { expect } from './test';

/** Drives a workout from Today to the Summary. Sets are addressed by name, such as `Set 1`. */
export class WorkoutPage extends PlanEditorPage {
  async startToday() {
    await this.pressButton('Start');
  }

  async typeOnKeypad(value) {
    for (const key of String(value)) {
      await this.pressButton(key === '.' ? 'Decimal point' : key);
    }
  }

  /** Playwright scrolls the page when it retries a click that the double-tap guard intercepted. */
  async waitForTapGuard() {
    await this.page.waitForFunction(
      () => !document.elementFromPoint(1, innerHeight / 2).ariaHidden,
    );
  }

  async logSet(name) {
    await this.pressRow(`${name},`);
    await this.pressButton('Done');
    await expect(this.page.getByRole('button', { name: 'Done', exact: true })).toBeHidden();
    await this.waitForTapGuard();
  }

  async logSets(setCount) {
    for (let setNumber = 1; setNumber <= setCount; setNumber += 1) {
      await this.logSet(`Set ${setNumber}`);
    }
  }

  /** `fields` maps stepper labels to values: `{ Weight: 42.5, Reps: 10 }`. */
  async fillSet(name, fields) {
    await this.pressRow(`${name},`);
    await this.pressButton('Edit');
    for (const [label, value] of Object.entries(fields)) {
      await this.pressSheetRow(`${label},`);
      await this.typeOnKeypad(value);
      await this.pressButton('Confirm');
      await expect(this.page.getByText('Confirm')).toBeHidden();
    }
  }

  async logEditedSet(name, fields) {
    await this.fillSet(name, fields);
    await this.pressSheetRow('Done');
    await this.waitForSheetsToClose();
  }

  async pressExerciseOption(label) {
    await this.pressRow('Options for');
    await this.pressSheetRow(label);
  }

  async pickMovement(name) {
    await this.sheet.getByRole('searchbox').fill(name);
    await this.pressSheetRow(name);
    await this.waitForSheetsToClose();
  }

  async openExercise(name) {
    await this.pressButton('Overview');
    await this.pressSheetRow(name);
    await this.waitForSheetsToClose();
  }

  async finishWithUnloggedSets() {
    await this.pressButton('Finish');
    await this.pressButton('Finish anyway');
    await expect(this.page.getByText('Workout complete').last()).toBeVisible();
  }
}
