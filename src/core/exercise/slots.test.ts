import { buildExercise } from '../../../test/builders';
import { getLine } from './line';
import { findSlot } from './slots';

function findSlotTick(species, text, pointerTick, duration) {
  return findSlot(getLine(buildExercise({ species, line: text })), pointerTick, duration).tick;
}

describe('findSlot', () => {
  it('snaps to the nearest beat of the species', () => {
    expect(findSlotTick(3, '', 3.2, 'quarter')).toBe(4);
  });

  it('writes after a held note within an eighth of its end', () => {
    expect(findSlotTick(5, 'A4:h', 3.1, 'quarter')).toBe(4);
  });

  it('addresses the held note earlier than that', () => {
    expect(findSlotTick(5, 'A4:h', 2.9, 'quarter')).toBe(0);
  });

  it('writes in the next bar after a note that ends on the barline', () => {
    expect(findSlotTick(5, 'r:h A4', 7.3, 'quarter')).toBe(8);
  });

  it('addresses an eighth when the pointer is directly above it', () => {
    expect(findSlotTick(5, 'A4:q B4:e', 2.1, 'eighth')).toBe(2);
  });

  it('offers the end of a note to a longer value', () => {
    expect(findSlotTick(5, 'A4:q', 2.4, 'half')).toBe(2);
  });

  it('has one slot in the last bar', () => {
    expect(findSlotTick(3, '', 86, 'quarter')).toBe(80);
  });
});
