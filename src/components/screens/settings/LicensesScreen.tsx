import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import notices from '../../../../assets/licenses/notices.json';
import { SPACING } from '../../../config/theme';
import { AppText } from '../../controls/AppText';
import { ListCard } from '../../controls/Card';
import { Icon } from '../../controls/Icon';
import { ListRow } from '../../controls/ListRow';
import { ScrollScreen } from '../../controls/Screen';

export function LicensesScreen() {
  const [expandedName, setExpandedName] = useState<string>();
  return (
    <ScrollScreen title="Licences">
      <ListCard>
        {notices.map(({ name, text }) => {
          const isExpanded = name === expandedName;
          return (
            <View key={name}>
              <ListRow
                title={name}
                trailing={
                  <Icon
                    icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
                    size="medium"
                    color="textSecondary"
                  />
                }
                onPress={() => setExpandedName(isExpanded ? undefined : name)}
              />
              {isExpanded && (
                <AppText variant="footnote" color="textSecondary" style={styles.text}>
                  {text}
                </AppText>
              )}
            </View>
          );
        })}
      </ListCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
