import { max } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Path } from 'react-native-svg';

import { computeMakeRate, getKickDistance } from '../../domain/kinds/fieldGoal';
import { computeSprayMarkers } from '../../domain/sprayMarkers';
import { CARD_RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useFormatter } from '../LocalizationProvider';
import { Touchable } from '../Touchable';
import { FieldBackground } from './FieldBackground';
import { createKickPath, END_ZONE_HEIGHT } from './fieldGeometry';
import { KickMarker, MARKER_SIZE } from './KickMarker';
import { useFieldGeometry } from './useFieldGeometry';

const MIN_VISIBLE_YARD_LINE = 30;
const HEIGHT_PER_YARD = 6;
const MAX_OPAQUE_PATH_REP_COUNT = 30;

function describeMarker({ reps, hash, minYardLine, maxYardLine }, { t, formatValue }) {
  const distances = [...new Set([minYardLine, maxYardLine])].map((yardLine) =>
    formatValue(getKickDistance(yardLine), 'distance'),
  );
  return t('charts.sprayMarker', {
    ...computeMakeRate(reps),
    distance: distances.join('–'),
    hash: t(`hashes.${hash}`),
  });
}

function KickPaths({ marker, geometry }) {
  const { colors } = useTheme();
  const start = { x: geometry.getMarkerX(marker.hash), y: geometry.getY(marker.yardLine) };
  const results = new Set(marker.reps.map((rep) => (rep.made ? 'MADE' : rep.missDir)));
  const madeStroke = { stroke: colors.onTurf, strokeWidth: 1.4, strokeOpacity: 0.5 };
  const missStroke = { stroke: colors.missPath, strokeWidth: 2, strokeDasharray: '6 4' };

  return [...results].map((result) => (
    <Path
      key={String(result)}
      d={createKickPath(geometry, { ...start, result })}
      fill="none"

      {...(result === 'MADE' ? madeStroke : missStroke)}
    />
  ));
}

// onPressReps receives the reps of the pressed marker.
export function SprayChart({ reps, onPressReps }) {
  const formatter = useFormatter();
  const maxYardLine = Math.max(
    MIN_VISIBLE_YARD_LINE,
    max(reps, (rep) => rep.yardLine),
  );
  const height = END_ZONE_HEIGHT + maxYardLine * HEIGHT_PER_YARD;
  const [geometry, handleLayout] = useFieldGeometry({ maxYardLine, initialHeight: height });
  const minSpacingYards = MARKER_SIZE / geometry.pointsPerYard;
  const markers = useMemo(
    () => computeSprayMarkers(reps, minSpacingYards),
    [reps, minSpacingYards],
  );

  return (
    <View
      role="group"
      aria-label={formatter.t('charts.sprayChart')}
      onLayout={handleLayout}
      style={[styles.chart, { height }]}
    >
      <Svg
        aria-hidden
        width={geometry.width}
        height={geometry.height}
        style={StyleSheet.absoluteFill}
      >
        <FieldBackground geometry={geometry} />
        <G opacity={reps.length > MAX_OPAQUE_PATH_REP_COUNT ? 0.4 : 1}>
          {markers.map((marker) => (
            <KickPaths key={marker.id} marker={marker} geometry={geometry} />
          ))}
        </G>
        {markers.map((marker) => (
          <KickMarker
            key={marker.id}
            reps={marker.reps}
            x={geometry.getMarkerX(marker.hash)}
            y={geometry.getY(marker.yardLine)}
          />
        ))}
      </Svg>
      {markers.map((marker) => (
        <Touchable
          key={marker.id}
          role={onPressReps ? 'button' : 'img'}
          aria-label={describeMarker(marker, formatter)}
          onPress={onPressReps && (() => onPressReps(marker.reps))}
          style={[
            styles.markerTarget,
            { left: geometry.getMarkerX(marker.hash), top: geometry.getY(marker.yardLine) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', borderRadius: CARD_RADIUS },
  // A taller target would cover the centre of the next marker.
  markerTarget: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: 32,
    marginLeft: -TOUCH_TARGET_SIZE / 2,
    marginTop: -16,
  },
});
