import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { FieldBackground } from '../../components/charts/FieldBackground';
import { createKickPath, END_ZONE_HEIGHT } from '../../components/charts/fieldGeometry';
import { FootballShape } from '../../components/charts/Football';
import { KickMarker } from '../../components/charts/KickMarker';
import { useFieldGeometry } from '../../components/charts/useFieldGeometry';
import { computeMakeRate, MAX_YARD_LINE } from '../../domain/kinds/fieldGoal';
import { computeSprayMarkers } from '../../domain/sprayMarkers';
import { MAX_TAP_DISTANCE } from '../../theme/metrics';

// In points. Markers may overlap a little here, so that kicks five yards apart stay separate.
const MIN_MARKER_SPACING = 14;

const BALL_CLEARANCE = 18;
const YARD_NUMBER_WIDTH = 40;
const LONG_PRESS_MS = 200;

// A marker that the ball would hide is drawn at the ball's upper right.
function getMarkerPoint(marker, rep, { pointsPerYard, getHashX, getMarkerX, getY }) {
  const distance = Math.abs(marker.yardLine - rep.yardLine) * pointsPerYard;
  if (marker.hash === rep.hash && distance < MIN_MARKER_SPACING) {
    return { x: getHashX(rep.hash) + BALL_CLEARANCE, y: getY(rep.yardLine) - BALL_CLEARANCE };
  }
  return { x: getMarkerX(marker.hash), y: getY(marker.yardLine) };
}

// children are drawn above the ball's line and path, and below the ball.
function BallPosition({ rep, geometry, children }) {
  const { colors } = useTheme();
  const x = geometry.getHashX(rep.hash ?? 'M');
  const y = geometry.getY(rep.yardLine);
  const result = rep.made === false ? rep.missDir : 'MADE';

  return (
    <>
      <Line
        x1={YARD_NUMBER_WIDTH}
        x2={geometry.width - YARD_NUMBER_WIDTH}
        y1={y}
        y2={y}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <Path
        d={createKickPath(geometry, { x, y, result })}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeDasharray="1.5 6"
      />
      <Circle cx={x} cy={y} r={22} fill={colors.accent} fillOpacity={0.35} />
      {children}
      <FootballShape x={x} y={y} />
    </>
  );
}

// In a panel that scrolls, a plain drag has to scroll it, so dragging the ball takes a long press.
function createPositionGesture(moveBall, isScrollable) {
  const pan = Gesture.Pan().withTestId('fieldPosition').runOnJS(true).onUpdate(moveBall);
  if (!isScrollable) return pan.minDistance(0).onBegin(moveBall);

  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(moveBall);
  return Gesture.Race(tap, pan.activateAfterLongPress(LONG_PRESS_MS).onStart(moveBall));
}

// Fills its parent. A tap or drag places the ball; a screen reader uses the controls below it.
export function FieldPositionPicker({ rep, sessionReps, isScrollable, onChange }) {
  const { t } = useTranslation();
  const [geometry, handleLayout] = useFieldGeometry({
    maxYardLine: MAX_YARD_LINE,
    initialHeight: 258,
  });
  const markers = useMemo(
    () => computeSprayMarkers(sessionReps, MIN_MARKER_SPACING / geometry.pointsPerYard),
    [sessionReps, geometry],
  );

  function moveBall(point) {
    if (point.y < END_ZONE_HEIGHT) return;
    const { yardLine, hash } = geometry.getPositionAt(point);
    if (yardLine !== rep.yardLine || hash !== rep.hash) onChange({ yardLine, hash });
  }

  return (
    <GestureDetector gesture={createPositionGesture(moveBall, isScrollable)}>
      <View
        accessible
        role="img"
        aria-label={t('fieldGoal.fieldLabel', computeMakeRate(sessionReps))}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={geometry.width} height={geometry.height} style={StyleSheet.absoluteFill}>
          <FieldBackground geometry={geometry} />
          <BallPosition rep={rep} geometry={geometry}>
            {markers.map((marker) => (
              <KickMarker
                key={marker.id}
                reps={marker.reps}
                {...getMarkerPoint(marker, rep, geometry)}
              />
            ))}
          </BallPosition>
        </Svg>
      </View>
    </GestureDetector>
  );
}
