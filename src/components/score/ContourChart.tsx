import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { CONTOUR_CHART } from '../../config/layout';
import type { ColorName } from '../../config/theme';
import { layoutContour } from '../../core/engraving/contour';
import type { Cantus, Note } from '../../core/exercise/model';
import type { Finding } from '../../core/rules/finding';
import type { Size } from '../hooks/useMeasuredSize';
import { useColors } from '../hooks/useTheme';

interface ContourChartProps extends Size {
  cantus: Cantus;
  notes?: readonly Note[];
  findings?: readonly Finding[];
  cantusColor?: ColorName;
}

export const ContourChart = memo(function ContourChart({
  cantus,
  notes = [],
  findings = [],
  cantusColor = 'staffLine',
  width,
  height,
}: ContourChartProps) {
  const colors = useColors();
  const { padding, strokeWidth, markerRadius } = CONTOUR_CHART;
  const { cantusPath, linePath, markers } = layoutContour(cantus, notes, findings, {
    width,
    height,
    padding,
  });
  return (
    <View aria-hidden style={styles.chart}>
      <Svg width={width} height={height}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={cantusPath} stroke={colors[cantusColor]} />
          {linePath !== '' && <Path d={linePath} stroke={colors.accent} />}
          {markers.map(({ x, y, severity }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={markerRadius}
              stroke={colors[severity]}
              fill={severity === 'fault' ? colors.fault : colors.cautionContainer}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ chart: { pointerEvents: 'none' } });
