import { useMemo } from 'react';

import { Card, FigureRow, useFormatter } from '../../components';
import { groupRepsByCategory } from '../../domain/categories';
import { getRepKind } from '../../repKinds';

// A chart per category. With isCombined the reps are several athletes', so there are no averages.
// caption defaults to the rep count.
export function CategoryCards({ reps, isCombined = false, showsTitles, caption, onPressReps }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const groups = useMemo(() => groupRepsByCategory(reps), [reps]);

  return groups.map(({ category, kind, reps: categoryReps }) => {
    const { SessionChart, getSummaryFigures } = getRepKind(kind);
    const title = isCombined
      ? t(`chartTitles.${category}`)
      : showsTitles && t(`categories.${category}`);
    return (
      <Card
        key={category}
        title={title}
        caption={caption ?? t('counts.reps', { count: categoryReps.length })}
      >
        {!isCombined && <FigureRow figures={getSummaryFigures(categoryReps, formatter)} />}
        <SessionChart reps={categoryReps} onPressReps={onPressReps} />
      </Card>
    );
  });
}
