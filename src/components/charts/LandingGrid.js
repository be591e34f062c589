import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

import {
  getPlacementCellIndex,
  PLACEMENT_BAND_COUNT,
  PLACEMENT_COLUMN_COUNT,
} from '../../domain/kinds/distanceKick';
import { CARD_RADIUS } from '../../theme/metrics';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import { GridCell } from './GridCell';

const MIN_GRID_HEIGHT = 176;

// react-native-svg does not resolve percentages again after a resize, so coordinates are numbers.
function LandingField() {
  const { colors } = useTheme();
  const [{ width, height }, handleLayout] = useLayoutSize({ width: 366, height: MIN_GRID_HEIGHT });
  const bandHeight = height / PLACEMENT_BAND_COUNT;
  const createLinePath = (bandIndex) => `M0 ${bandIndex * bandHeight}H${width}`;

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.turfStripe }]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect width={width} height={bandHeight} fill={colors.endZone} />
        <Rect y={2 * bandHeight} width={width} height={bandHeight} fill={colors.turf} />
        <Path d={createLinePath(1)} stroke={colors.onTurf} strokeWidth={3} />
        <Path
          d={createLinePath(2) + createLinePath(3)}
          stroke={colors.onTurf}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

// The landing area as the kicker sees it. cellProps are those of GridCell.
export function LandingGrid(cellProps) {
  const { t } = useTranslation();

  return (
    <View role="group" aria-label={t('fields.placement')} style={styles.grid}>
      <LandingField />
      {range(PLACEMENT_BAND_COUNT).map((placementBand) => (
        <View key={placementBand} style={styles.band}>
          <Text
            aria-hidden
            variant="chartLabel"
            color="onTurf"
            align="center"
            allowFontScaling={false}
            style={styles.bandLabel}
          >
            {t(`landingGrid.shortBands.${placementBand}`)}
          </Text>
          {range(PLACEMENT_COLUMN_COUNT).map((placementCol) => (
            <GridCell
              key={placementCol}
              cellIndex={getPlacementCellIndex({ placementCol, placementBand })}
              label={`${t(`landingGrid.bands.${placementBand}`)}, ${t(`landingGrid.columns.${placementCol}`)}`}
              {...cellProps}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, minHeight: MIN_GRID_HEIGHT, overflow: 'hidden', borderRadius: CARD_RADIUS },
  band: { flex: 1, flexDirection: 'row', gap: 5, paddingVertical: 4, paddingRight: 5 },
  bandLabel: { width: 52, alignSelf: 'center', marginLeft: 3 },
});
