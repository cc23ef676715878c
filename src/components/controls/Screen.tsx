import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '../../config/layout';
import { SPACING } from '../../config/theme';
import { useColors } from '../hooks/useTheme';
import { useAppNavigation } from '../navigation/routes';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';

/** Fills the window and keeps its children clear of the top and side insets. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        commonStyles.fill,
        {
          backgroundColor: useColors().background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {children}
    </View>
  );
}

/** A back button, followed by `children`. */
export function ScreenHeader({ children }: PropsWithChildren) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeftIcon} label="Back" onPress={() => navigation.goBack()} />
      {children}
    </View>
  );
}

export function HeaderTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={1}
      isConstrained
      style={commonStyles.fill}
    >
      {title}
    </AppText>
  );
}

/** Holds a screen's main action above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        commonStyles.contentColumn,
        styles.footer,
        { paddingBottom: Math.max(bottom, SPACING.medium) },
      ]}
    >
      {children}
    </View>
  );
}

interface ScrollScreenProps extends PropsWithChildren {
  title?: string;
  footer?: ReactNode;
}

/** The usual screen: a header, one scrolling column and an optional fixed footer. */
export function ScrollScreen({ title, footer, children }: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <ScreenHeader>{title !== undefined && <HeaderTitle title={title} />}</ScreenHeader>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[
          commonStyles.contentColumn,
          styles.content,
          { paddingBottom: SPACING.gutter + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { flexGrow: 1, gap: SPACING.gutter, paddingTop: SPACING.tiny },
  footer: { paddingTop: SPACING.small, gap: SPACING.small },
});
