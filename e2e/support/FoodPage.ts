import { captureScreen } from './captureScreen';
import { expect, openApp } from './test';

export class FoodPage {
  constructor(page) {
    this.page = page;
  }

  static async open(page, parameters) {
    await openApp(page, parameters);
    const food = new FoodPage(page);
    await food.selectTab();
    return food;
  }

  async selectTab() {
    await this.page.getByRole('tab', { name: 'Food' }).click();
    await this.getButton('Add food to breakfast').waitFor();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  selectOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  fillField(name, text) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async submitSearch(query) {
    await this.page.getByRole('searchbox').fill(query);
    await this.page.keyboard.press('Enter');
  }

  async closeSheet() {
    await this.pressButton('Close');
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async captureSheet(buttonName, screenshotName) {
    await this.pressButton(buttonName);
    await this.getButton('Close').hover();
    await captureScreen(this.page, screenshotName);
    await this.closeSheet();
  }
}
