import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { APP_NAME, APP_SUBTITLE, APP_VERSION } from '../../../config/app';
import { SPACING } from '../../../config/theme';
import { AppMark } from '../../controls/AppMark';
import { AppText } from '../../controls/AppText';
import { Banner } from '../../controls/Banner';
import { ListCard } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { ListRow, RowContent } from '../../controls/ListRow';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import type { ScreenProps } from '../../navigation/routes';

const CREDITS = [
  {
    title: 'The method and its music',
    subtitle:
      'Johann Joseph Fux, Gradus ad Parnassum (Vienna, 1725). Figure numbers follow Alfred Mann’s edition of 1965.',
  },
  {
    title: 'Transcription of the solutions',
    subtitle: 'Mark Gotham and Jay Wilson, released under CC0.',
  },
  {
    title: 'Instrument sounds',
    subtitle:
      'MuseScore General, by S. Christian Collins, after Frank Wen and Michael Cowgill. MIT licence.',
  },
  {
    title: 'Music symbols and type',
    subtitle:
      'Bravura by Steinberg, Source Serif by Adobe and Inter by its project authors. SIL Open Font License.',
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <ScrollScreen>
      <View style={[commonStyles.center, commonStyles.tightStack]}>
        <AppMark />
        <AppText role="heading" variant="display" style={styles.name}>
          {APP_NAME}
        </AppText>
        <AppText color="textSecondary" style={commonStyles.centerText}>
          {APP_SUBTITLE} · version {APP_VERSION}
        </AppText>
      </View>
      <Banner
        icon={ShieldCheckIcon}
        message={`${APP_NAME} has no account and no subscription, collects no data and never uses the network. It shares an exercise only when you export it.`}
      />
      <Section title="Credits">
        <ListCard>
          {CREDITS.map((credit) => (
            <RowContent key={credit.title} {...credit} />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          title="Licences"
          subtitle="Fonts, sounds and open-source libraries"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ name: { marginTop: SPACING.small } });
