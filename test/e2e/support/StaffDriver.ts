import assert from 'node:assert/strict';
import type { CDPSession, Locator, Page } from '@playwright/test';

import { createRange } from '../../../src/core/collections';
import type { Score } from '../../../src/core/engraving/score';
import type { Point } from '../../../src/core/engraving/shapes';
import { getStepY, layoutStaves } from '../../../src/core/engraving/staves';
import type { Note } from '../../../src/core/exercise/model';
import { parseLine } from '../../../src/core/exercise/notation';
import { getSoundingNotes } from '../../../src/core/exercise/note';
import { formatOnset, TICKS_PER_BAR } from '../../../src/core/music/duration';
import { parsePitch } from '../../../src/core/music/pitch';
import { formatNeighbor } from '../../../src/core/rules/wording/wording';
import { capitalizeText } from '../../../src/core/text';

const DRAG_STEP_COUNT = 8;

/** Touches the editable staff as a finger would. */
export class StaffDriver {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
    private readonly score: Score,
  ) {}

  /** Returns the screen-reader element of a slot. `offset` counts eighths from the barline. */
  getSlot(bar: number, offset = 0): Locator {
    const onset = capitalizeText(formatOnset({ bar, beat: offset / TICKS_PER_BAR }));
    return this.page.getByRole('slider', { name: new RegExp(`^${onset}, (?!beat)`) });
  }

  /** Scrolls a slot to the middle of the screen and returns the point of `pitchName` in it. */
  async locatePitch(bar: number, offset: number, pitchName: string): Promise<Point> {
    const slot = this.getSlot(bar, offset);
    await slot.evaluate((element) =>
      element.scrollIntoView({ inline: 'center', block: 'nearest', behavior: 'instant' }),
    );
    // Waits until the slot has stopped moving.
    await slot.scrollIntoViewIfNeeded();
    const slotBox = await slot.boundingBox();
    const barBox = await this.page
      .getByTestId(`bar-${bar}`)
      .filter({ visible: true })
      .boundingBox();
    assert(slotBox && barBox, `bar ${bar} has no visible slot at offset ${offset}`);
    const { lineStaff, height } = layoutStaves(this.score, true);
    return {
      x: slotBox.x + slotBox.width / 2,
      y: barBox.y + (getStepY(lineStaff, parsePitch(pitchName).step) * barBox.height) / height,
    };
  }

  async tapPitch(bar: number, offset: number, pitchName: string): Promise<void> {
    const { x, y } = await this.locatePitch(bar, offset, pitchName);
    await this.page.touchscreen.tap(x, y);
  }

  /** Taps in `notes`, choosing each value and accidental on the buttons. */
  async writeNotes(notes: readonly Note[]): Promise<void> {
    for (const note of getSoundingNotes(notes)) {
      if (this.score.line.species === 5) {
        await this.page.getByRole('radio', { name: `${note.duration} note` }).tap();
      }
      await this.tapPitch(note.bar, note.beat * TICKS_PER_BAR, formatNeighbor(note, 0));
      if (note.accidental !== 'none' && !note.tiedFromPrevious) {
        await this.page
          .getByRole('button', { name: capitalizeText(note.accidental), exact: true })
          .tap();
      }
    }
  }

  writeLine(text: string): Promise<void> {
    return this.writeNotes(parseLine(text));
  }

  async startTouch(point: Point): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
    });
  }

  async moveTouch(start: Point, end: Point): Promise<void> {
    for (const step of createRange(1, DRAG_STEP_COUNT)) {
      const share = step / DRAG_STEP_COUNT;
      const point = {
        x: start.x + (end.x - start.x) * share,
        y: start.y + (end.y - start.y) * share,
      };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
    }
  }

  async endTouch(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async dragTouch(start: Point, end: Point): Promise<void> {
    await this.startTouch(start);
    await this.moveTouch(start, end);
    await this.endTouch();
  }
}
