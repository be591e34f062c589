import { LandingGrid } from '../../components/charts/LandingGrid';
import { getPlacement, getPlacementCellIndex } from '../../domain/kinds/distanceKick';
import { DistanceInput } from '../distanceKick/DistanceInput';

const TYPICAL_DISTANCE_YARDS = 60;

export function KickoffPanel({ rep, onChange }) {
  return (
    <>
      <LandingGrid
        selectedIndex={getPlacementCellIndex(rep)}
        onChange={(cellIndex) => onChange(getPlacement(cellIndex))}
      />
      <DistanceInput
        distance={rep.distance}
        typicalDistance={TYPICAL_DISTANCE_YARDS}
        onChange={(distance) => onChange({ distance })}
      />
    </>
  );
}
