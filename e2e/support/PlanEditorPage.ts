import { escapeRegExp } from 'es-toolkit';
import { expect } from './test';

const DRAG_STEP_COUNT = 20;
/** Less than the height of an exercise, and more than any scaling during a drag. */
const MIN_DISPLACEMENT = 40;
/** From the left edge of an exercise's button to the centre of its drag handle. */
const HANDLE_OFFSET = 22;

/** A row's accessible name is all of its text, so its label is a prefix. */
function matchPrefix(text) {
  return new RegExp(`^${escapeRegExp(text)}`);
}

/** Drives the Plan tab and the day editor. Exercises are addressed by their library names. */
export class PlanEditorPage {
  constructor(page) {
    this.page = page;
    this.sheet = page.getByRole('dialog').last();
  }

  async pressButton(name) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async pressRow(label, role = 'button') {
    await this.page
      .getByRole(role, { name: matchPrefix(label) })
      .last()
      .click();
  }

  async pressSheetRow(label, role = 'button') {
    await this.sheet
      .getByRole(role, { name: matchPrefix(label) })
      .first()
      .click();
  }

  async waitForSheetsToClose() {
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getExercise(name) {
    return this.page.getByRole('button', { name: matchPrefix(name) }).first();
  }

  async openTab() {
    await this.page.getByRole('tab', { name: 'Plan' }).click();
  }

  /** The program becomes active only when no other is. */
  async createBlankProgram(name) {
    await this.pressButton('New program');
    await this.pressRow('Blank program');
    await this.getField('Program name').fill(name);
    await this.pressButton('Create program');
    await this.waitForSheetsToClose();
  }

  async openWeekdaySheet() {
    await this.page.getByRole('button', { name: /^Day [A-Z]/ }).click();
  }

  /** Opens the editor on a new day. `weekday` is a full name, such as `Monday`. */
  async addDay(name, weekday) {
    await this.pressRow('Add day');
    await this.getField('Name').fill(name);
    await this.openWeekdaySheet();
    await this.pressSheetRow(weekday, 'radio');
    await this.waitForSheetsToClose();
  }

  async addExercises(names) {
    await this.pressButton('Add exercise');
    for (const name of names) {
      await this.sheet.getByRole('searchbox').fill(name);
      await this.pressSheetRow(name, 'checkbox');
    }
    await this.pressSheetRow(`Add ${names.length} exercise`);
    await this.waitForSheetsToClose();
  }

  /** `fields` maps labels to text: `{ Sets: '4', 'Starting weight': '60' }`. */
  async editExercise(name, fields) {
    await this.getExercise(name).click();
    for (const [label, text] of Object.entries(fields)) {
      await this.getField(label).fill(text);
    }
    await this.pressButton('Done');
    await this.waitForSheetsToClose();
  }

  async pairExercises(nameA, nameB) {
    await this.pressButton('Pair');
    await this.pressSheetRow(nameA);
    await this.pressSheetRow(nameB);
    await this.waitForSheetsToClose();
  }

  /** Returns the distance from the name field to the exercise, which scrolling does not change. */
  async getExerciseOffset(name) {
    return this.getExercise(name).evaluate(
      (exercise, field) => exercise.getBoundingClientRect().y - field.getBoundingClientRect().y,
      await this.getField('Name').elementHandle(),
    );
  }

  /** react-native-sortables ignores touches until it positions its items absolutely. */
  async waitUntilDraggable(exercise) {
    const sortableItem = exercise.locator('xpath=ancestor::*[contains(@style, "position")][1]');
    await expect(sortableItem).toHaveCSS('position', 'absolute');
  }

  /** Drags `name` down by `distance` points, and drops it once it has displaced `displacedName`. */
  async dragExercise(name, distance, displacedName) {
    const exercise = this.getExercise(name);
    await this.waitUntilDraggable(exercise);
    // Hovering waits until the layout is stable.
    await exercise.hover();
    const box = await exercise.boundingBox();
    const initialOffset = await this.getExerciseOffset(displacedName);
    const x = box.x - HANDLE_OFFSET;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    // The exercise scales up once the drag is active.
    await expect.poll(async () => (await exercise.boundingBox()).width).toBeGreaterThan(box.width);
    await this.page.mouse.move(x, y + distance, { steps: DRAG_STEP_COUNT });
    await expect
      .poll(async () => Math.abs((await this.getExerciseOffset(displacedName)) - initialOffset))
      .toBeGreaterThan(MIN_DISPLACEMENT);
    await this.page.mouse.up();
  }

  async listExerciseNames() {
    const labels = await this.page
      .getByRole('button', { name: /^Options for / })
      .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
    return labels.map(label => label.replace('Options for ', ''));
  }

  async saveDay() {
    await this.pressButton('Save');
    await expect(this.page.getByRole('heading', { name: 'New day' })).toBeHidden();
    await expect(this.page.getByRole('button', { name: 'Program options' })).toBeVisible();
  }
}
