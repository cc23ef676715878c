import { StyleSheet, View } from 'react-native';

import { ROW_LEADING_WIDTH, STAFF_SPACES } from '../../config/layout';
import type { ColorName } from '../../config/theme';
import type { GlyphName } from '../../core/engraving/shapes';
import type { Species } from '../../core/exercise/model';
import { GlyphRow } from './GlyphRow';

const GLYPH_NAMES: Readonly<Record<Species, readonly GlyphName[]>> = {
  1: ['noteheadWhole'],
  2: ['noteHalfUp', 'noteHalfUp'],
  3: ['noteQuarterUp', 'noteQuarterUp', 'noteQuarterUp', 'noteQuarterUp'],
  4: ['noteHalfUp', 'noteHalfUp'],
  5: ['noteQuarterUp', 'note8thUp', 'noteHalfUp'],
};

/** The typical rhythm of `species`, at the start of a list row. */
export function SpeciesGlyph({ species, color }: { species: Species; color?: ColorName }) {
  return (
    <View style={styles.container}>
      <GlyphRow
        names={GLYPH_NAMES[species]}
        staffSpace={STAFF_SPACES.listGlyph}
        color={color}
        isTied={species === 4}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: ROW_LEADING_WIDTH, alignItems: 'center' } });
