import { expect, type Locator, type Page } from '@playwright/test';

import { createScore, type Score } from '../../../src/core/engraving/score';
import type { Position, Species } from '../../../src/core/exercise/model';
import { formatSpecies } from '../../../src/core/exercise/species';
import { formatMode, type Mode } from '../../../src/core/music/mode';
import { StaffDriver } from './StaffDriver';

/** The steps that a user takes through the preview. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** `query` selects demo data or an injected fault, such as `demo=few&fail=save`. */
  async launchApp(query = ''): Promise<void> {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading', { name: 'Library' }).waitFor({ timeout: 90_000 });
  }

  /** A string must match the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that are covered by the current one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Taps each button in turn; of two with one name, the one in the topmost sheet or dialog. */
  async tapButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.tapControl(this.getButton(name).last());
  }

  async chooseOption(name: string, groupName?: string): Promise<void> {
    const scope = groupName
      ? this.page.getByRole('radiogroup', { name: groupName, exact: true })
      : this.page;
    await this.tapControl(scope.getByRole('radio', { name }));
  }

  /** A sheet mounts off screen, and Playwright would scroll it into view before it slides in. */
  async tapControl(control: Locator): Promise<void> {
    await control.waitFor();
    const sheet = control.locator('xpath=ancestor::*[@role="dialog"]');
    if ((await sheet.count()) > 0) await expect(sheet).toBeInViewport();
    await control.tap();
  }

  async getStaff(score: Score): Promise<StaffDriver> {
    return new StaffDriver(this.page, await this.page.context().newCDPSession(this.page), score);
  }

  /** Goes from the Library through New exercise to the Editor. */
  async createExercise(
    species: Species,
    mode: Mode = 'dorian',
    position: Position = 'above',
  ): Promise<StaffDriver> {
    await this.tapButtons('New exercise');
    await this.chooseOption(formatSpecies(species));
    await this.page.getByRole('radio', { name: new RegExp(`^${formatMode(mode)}`) }).tap();
    await this.chooseOption(position, 'Your line');
    await this.tapButtons('Create');
    await this.getButton('Undo').waitFor();
    return this.getStaff(createScore({ species, cantusId: mode, position, notes: [] }));
  }

  async importFile(name: string, content: string | Uint8Array): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButtons('Import MusicXML');
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async waitUntilSaved(): Promise<void> {
    await this.page.getByText('Saved', { exact: true }).waitFor();
  }
}
