import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Rect } from 'react-native-svg';

import {
  getPlacementCellIndex,
  PLACEMENT_BAND_COUNT,
  PLACEMENT_COLUMN_COUNT,
} from '../../domain/kinds/distanceKick';
import { CARD_RADIUS } from '../../theme/metrics';
import { Text } from '../Text';
import { GridCell } from './GridCell';

function LandingField() {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect width="100%" height="100%" fill={colors.turfStripe} />
      <Rect width="100%" height="25%" fill={colors.endZone} />
      <Rect y="50%" width="100%" height="25%" fill={colors.turf} />
      <Line x2="100%" y1="25%" y2="25%" stroke={colors.onTurf} strokeWidth={3} />
      {['50%', '75%'].map((y) => (
        <Line
          key={y}
          x2="100%"
          y1={y}
          y2={y}
          stroke={colors.onTurf}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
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
  grid: { flexGrow: 1, minHeight: 176, overflow: 'hidden', borderRadius: CARD_RADIUS },
  band: { flex: 1, flexDirection: 'row', gap: 5, paddingVertical: 4, paddingRight: 5 },
  bandLabel: { width: 52, alignSelf: 'center', marginLeft: 3 },
});
