import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import { LandingGrid } from '../../components/charts/LandingGrid';
import {
  getPlacement,
  getPlacementCellIndex,
  getPuntDirection,
  PUNT_DIRECTIONS,
} from '../../domain/kinds/distanceKick';
import { DistanceInput } from '../distanceKick/DistanceInput';

const TYPICAL_DISTANCE_YARDS = 40;

export function PuntPanel({ rep, onChange }) {
  const { t } = useTranslation();

  function changePlacement(cellIndex) {
    const placement = getPlacement(cellIndex);
    const direction = cellIndex === null ? rep.direction : getPuntDirection(placement.placementCol);
    onChange({ ...placement, direction });
  }

  return (
    <>
      <LandingGrid selectedIndex={getPlacementCellIndex(rep)} onChange={changePlacement} />
      <SegmentedControl
        isOptional
        label={t('fields.direction')}
        options={PUNT_DIRECTIONS.map((direction) => ({
          value: direction,
          label: t(`directions.${direction}`),
        }))}
        value={rep.direction}
        onChange={(direction) => onChange({ direction })}
      />
      <DistanceInput
        distance={rep.distance}
        typicalDistance={TYPICAL_DISTANCE_YARDS}
        onChange={(distance) => onChange({ distance })}
      />
    </>
  );
}
