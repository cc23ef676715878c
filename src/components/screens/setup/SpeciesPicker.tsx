import { View } from 'react-native';

import { SPACING } from '../../../config/theme';
import { ALL_SPECIES, type Species } from '../../../core/exercise/model';
import { formatSpecies, SPECIES_DEFINITIONS } from '../../../core/exercise/species';
import { capitalizeText } from '../../../core/text';
import { Button } from '../../controls/Button';
import { ListCard } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { RowContent } from '../../controls/ListRow';
import { Touchable } from '../../controls/Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';
import { SpeciesGlyph } from '../../score/SpeciesGlyph';

export function SpeciesPicker({
  value,
  onChange,
}: {
  value: Species;
  onChange: (species: Species) => void;
}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {ALL_SPECIES.map((species) => {
        const { ordinal, summary } = SPECIES_DEFINITIONS[species];
        const isSelected = species === value;
        const color = isSelected ? 'accent' : 'text';
        return (
          <View key={species} style={[styles.row, isSelected && styles.selectedRow]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatSpecies(species)}, ${summary}`}
              onPress={() => onChange(species)}
              style={commonStyles.fill}
            >
              <RowContent
                title={capitalizeText(ordinal)}
                subtitle={summary}
                color={color}
                leading={<SpeciesGlyph species={species} color={color} />}
              />
            </Touchable>
            <Button
              label="Guide"
              accessibilityLabel={`Guide to ${ordinal} species`}
              variant="link"
              onPress={() => navigation.navigate('Guide', { guideId: species })}
            />
          </View>
        );
      })}
    </ListCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.tiny },
  selectedRow: { backgroundColor: colors.accentContainer },
}));
