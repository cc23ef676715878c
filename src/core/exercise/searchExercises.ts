import { formatSetup } from './exercise';
import type { Exercise } from './model';
import { formatSpecies } from './species';

/** Folds case and accents, so that "ubung" finds "Übung". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns the exercises whose title, species, mode or position contains every word of `query`. */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
): readonly Exercise[] {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) return exercises;
  return exercises.filter((exercise) => {
    const text = normalizeText(
      `${exercise.title} ${formatSetup(exercise)} ${formatSpecies(exercise.species)}`,
    );
    return words.every((word) => text.includes(word));
  });
}
