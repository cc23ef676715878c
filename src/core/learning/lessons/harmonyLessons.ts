import type { LessonTable } from './ruleLesson';

export const HARMONY_LESSONS = {
  'dissonant-downbeat': {
    summary: 'Strike only consonances on the downbeat.',
    rationale:
      'On the downbeat both voices start together and the ear listens hardest. A second, fourth or seventh there sounds like a wrong note. Dissonance has its place, but only where one voice slips past the other or is held against it.',
    setup: { species: 1 },
    wrongLine: 'A4 | G4 | G4',
    rightLine: 'A4 | A4 | G4',
  },
  'dissonance-approach': {
    summary: 'Reach a dissonance by step.',
    rationale:
      'A singer finds a dissonance by moving to it from the note next door, and a listener accepts it for the same reason: it is plainly on its way somewhere. A leap throws a spotlight on the clash.',
    setup: { species: 2 },
    wrongLine: 'D5:h G4 | A4 B4 | C5',
    rightLine: 'A4:h G4 | A4 B4 | C5',
  },
  'dissonance-departure': {
    summary: 'Leave a dissonance by step, unless it is a cambiata.',
    rationale:
      'A dissonance leans towards the consonance beside it, and a leap leaves it unanswered. The one exception is the cambiata in quarter notes, which falls a third and then steps up to the note that it skipped.',
    setup: { species: 2 },
    wrongLine: 'D5:h B4 | A4 B4 | G4',
    rightLine: 'D5:h B4 | A4 B4 | C5',
  },
  'consecutive-dissonances': {
    summary: 'Put a consonance on each side of a dissonance.',
    rationale:
      'A passing dissonance is understood through the consonances around it. With two in a row, half a bar goes by without a clear harmony.',
    setup: { species: 3, mode: 'aeolian', firstBar: 3 },
    wrongLine: 'D4:q E4 F4 G4 | A4',
    rightLine: 'D4:q E4 D4 G4 | F4',
  },
  'parallel-fifths': {
    summary: 'Never move from a fifth to a fifth in the same direction.',
    rationale:
      'The two notes of a fifth blend almost into one sound. When that sound moves as a block, the ear hears one thick voice, and counterpoint is the art of keeping two.',
    setup: { species: 1 },
    wrongLine: 'D5 | C5 | B4',
    rightLine: 'D5 | C5 | C5',
  },
  'parallel-octaves': {
    summary: 'Never move from an octave to an octave in the same direction.',
    rationale:
      'Two voices that move in octaves or unisons sing the same melody. For that moment the second part is gone.',
    setup: { species: 1, firstBar: 2 },
    wrongLine: 'D5 | E5 | D5',
    rightLine: 'D5 | E5 | F5',
  },
  'downbeat-parallels': {
    summary: 'A small move between two downbeats does not hide parallels.',
    rationale:
      'The ear connects one downbeat with the next. A step or a third in between is too slight to make it forget the first fifth or octave, so the parallels are still heard.',
    setup: { species: 2, firstBar: 8 },
    wrongLine: 'D5:h B4 | C5 A4',
    rightLine: 'D5:h E5 | D5 A4',
  },
  'leap-into-octave': {
    summary: 'Do not leap inward to an octave or unison.',
    rationale:
      'When the voices close in on an octave, the sound suddenly thins. A step prepares the ear for that; a leap lands on it with a bump.',
    setup: { species: 1, mode: 'mixolydian' },
    wrongLine: 'G5 | C5 | D5',
    rightLine: 'D5 | C5 | D5',
  },
  'hidden-fifths': {
    summary: 'Reach a fifth by contrary or oblique motion.',
    rationale:
      'Fill in the leap with steps and parallel fifths appear, which is why these are called hidden. They are listed as later practice, but the teacher in Fux’s dialogue corrects them too (p. 49).',
    setup: { species: 1, firstBar: 2 },
    wrongLine: 'D5 | C5 | A4',
    rightLine: 'A4 | G4 | A4',
  },
  'hidden-octaves': {
    summary: 'Reach an octave by contrary or oblique motion.',
    rationale:
      'Two voices that travel the same way into an octave seem to merge as they arrive. This is listed as later practice, but the teacher in Fux’s dialogue corrects it too (p. 49).',
    setup: { species: 1 },
    wrongLine: 'A4 | F5 | G5',
    rightLine: 'A4 | D5 | E5',
  },
  'downbeat-perfect-intervals': {
    summary: 'Avoid the same perfect interval on two downbeats in a row.',
    rationale:
      'Fux holds that a leap of a fourth, or a bar of quick notes, wipes the first fifth or octave from memory. Later teachers are less sure, and prefer to vary the downbeats.',
    setup: { species: 2 },
    wrongLine: 'A4:h D5 | C5 A4',
    rightLine: 'A4:h D5 | A4 B4',
  },
  'contrary-perfect-intervals': {
    summary: 'Avoid two fifths or octaves in a row, even in contrary motion.',
    rationale:
      'Moving one voice by an octave turns these into plain parallels, and the ear is not much deceived. The same hollow sound still comes twice.',
    setup: { species: 1, firstBar: 4 },
    wrongLine: 'A5 | D5 | D5',
    rightLine: 'F5 | D5 | D5',
  },
  'imperfect-run': {
    summary: 'Write no more than three thirds or sixths in a row.',
    rationale:
      'Parallel thirds and sixths are sweet, but a long chain of them only copies the shape of the cantus. Your line should have a shape of its own.',
    setup: { species: 1, firstBar: 5 },
    wrongLine: 'B4 | A4 | C5 | B4',
    rightLine: 'B4 | C5 | C5 | B4',
  },
  'interior-unison': {
    summary: 'Keep the unison for the first and last bar.',
    rationale:
      'At a unison two voices sound as one. That suits a beginning or an end, but in the middle it seems as if a singer has dropped out.',
    setup: { species: 1 },
    wrongLine: 'A4 | F4 | G4',
    rightLine: 'A4 | A4 | G4',
  },
  'downbeat-unison': {
    summary: 'Keep unisons off the downbeat.',
    rationale:
      'A unison on a weak beat passes unnoticed. On the downbeat it leaves a hole in the harmony.',
    setup: { species: 2 },
    wrongLine: 'A4:h G4 | F4 A4',
    rightLine: 'A4:h B4 | A4 F4',
  },
  'excess-perfect-intervals': {
    summary: 'Use more thirds and sixths than fifths and octaves.',
    rationale:
      'Perfect intervals are restful and a little bare, which makes them right for the ends of a line. Thirds and sixths are fuller, and keep the music moving in between.',
    setup: { species: 1, cantus: 'D4 F4 D4 E4 D4' },
    wrongLine: 'D5 | C5 | D5 | C#5 | D5',
    rightLine: 'D5 | A4 | B4 | C#5 | D5',
  },
  'voice-crossing': {
    summary: 'Stay on your side of the cantus.',
    rationale:
      'When two similar voices cross, the ear tends to follow whichever is on top and loses both melodies. Fux approves of crossing where it gives a better line (p. 52); later teachers ask beginners to do without it.',
    setup: { species: 1 },
    wrongLine: 'D4 | D4 | C4 | F4',
    rightLine: 'A4 | A4 | G4 | F4',
  },
  'wide-spacing': {
    summary: 'Keep the voices within a twelfth.',
    rationale:
      'With nothing to fill the space between them, distant voices stop sounding like a harmony and become two separate tunes.',
    setup: { species: 1, firstBar: 2 },
    wrongLine: 'F5 | G5 | B5',
    rightLine: 'F5 | G5 | F5',
  },
} satisfies LessonTable;
