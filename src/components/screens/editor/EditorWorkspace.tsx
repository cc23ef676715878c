import { memo, useState } from 'react';
import { View } from 'react-native';

import { SIDE_PANEL_WIDTHS, TABLET_BOTTOM_PANEL_HEIGHT } from '../../../config/layout';
import { BORDER_WIDTH, RADII, SPACING } from '../../../config/theme';
import { commonStyles } from '../../controls/commonStyles';
import { createStylesHook } from '../../hooks/useTheme';
import { EditorHeader } from './EditorHeader';
import { EditorOverlays, type EditorOverlay } from './EditorOverlays';
import { EditorScore } from './EditorScore';
import { EditorToolbar, type ToolbarGroup } from './EditorToolbar';
import { FeedbackPanel } from './feedback/FeedbackPanel';
import { useEditorLayout } from './useEditorLayout';

/** Arranges the Editor for the window. Each part subscribes to its own state. */
export const EditorWorkspace = memo(function EditorWorkspace() {
  const styles = useStyles();
  const layout = useEditorLayout();
  const [overlay, setOverlay] = useState<EditorOverlay>();
  const score = <EditorScore layout={layout} />;
  const panel = (
    <FeedbackPanel
      onOpenFindings={layout === 'compact' ? () => setOverlay('findings') : undefined}
    />
  );
  const renderToolbar = (groups: readonly ToolbarGroup[]) => (
    <EditorToolbar
      groups={groups}
      isCompact={layout === 'compact'}
      onOpenPlayback={() => setOverlay('playback')}
    />
  );

  function renderBody() {
    switch (layout) {
      case 'landscape':
        return (
          <View style={[styles.columns, styles.landscapeFrame]}>
            <View style={commonStyles.fill}>
              {score}
              {renderToolbar(['notes'])}
            </View>
            <View style={styles.landscapePanel}>
              {panel}
              {renderToolbar(['values', 'actions'])}
            </View>
          </View>
        );
      case 'tabletLandscape':
        return (
          <>
            <View style={styles.columns}>
              <View style={styles.landscapeTabletScore}>{score}</View>
              <View style={styles.tabletSidePanel}>{panel}</View>
            </View>
            {renderToolbar(['values', 'notes', 'tempo', 'actions'])}
          </>
        );
      case 'tabletPortrait':
        return (
          <>
            <View style={styles.portraitTabletScore}>{score}</View>
            <View style={styles.tabletBottomPanel}>{panel}</View>
            {renderToolbar(['values', 'notes', 'actions'])}
          </>
        );
      default:
        return (
          <>
            {score}
            {panel}
            {renderToolbar(['values', 'notes', 'actions'])}
          </>
        );
    }
  }

  return (
    <>
      <View
        accessibilityElementsHidden={overlay !== undefined}
        importantForAccessibility={overlay ? 'no-hide-descendants' : 'auto'}
        style={commonStyles.fill}
      >
        <EditorHeader onOpenOverlay={setOverlay} />
        {renderBody()}
      </View>
      <EditorOverlays overlay={overlay} onChange={setOverlay} />
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  landscapeFrame: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  landscapePanel: {
    width: SIDE_PANEL_WIDTHS.landscape,
    maxWidth: '50%',
    borderLeftWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  landscapeTabletScore: {
    flex: 1,
    paddingLeft: SPACING.gutter,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gutter,
  },
  portraitTabletScore: {
    flex: 1,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
  },
  tabletSidePanel: { width: SIDE_PANEL_WIDTHS.tablet },
  tabletBottomPanel: { height: TABLET_BOTTOM_PANEL_HEIGHT },
}));
