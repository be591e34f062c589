import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, NumberDialog, Stepper, StepperValue, useFormatter } from '../../components';
import {
  clampYardLine,
  EXTRA_POINT_POSITION,
  getKickDistance,
  MAX_YARD_LINE,
  MIN_YARD_LINE,
  parseKickDistanceInput,
  parseYardLineInput,
} from '../../domain/kinds/fieldGoal';

export function YardLineStepper({ yardLine, onChange }) {
  const { t, units, createFigure, formatValue } = useFormatter();
  const [editedField, setEditedField] = useState(null);
  const yardLineFigure = createFigure(t('fields.yardLine'), yardLine, 'count');
  const distanceFigure = createFigure(t('fieldGoal.kick'), getKickDistance(yardLine), 'distance');

  const getErrorValues = (formatYardLine) => ({
    min: formatYardLine(MIN_YARD_LINE),
    max: formatYardLine(MAX_YARD_LINE),
    extraPoint: formatYardLine(EXTRA_POINT_POSITION.yardLine),
  });

  const dialogPropsByField = {
    yardLine: {
      title: t('fieldGoal.lineOfScrimmage'),
      label: t('fields.yardLine'),
      initialText: yardLineFigure.text,
      parseInput: parseYardLineInput,
      errorValues: getErrorValues(String),
    },
    kickDistance: {
      title: t('fieldGoal.kickDistance'),
      label: t(`unitNames.${units}`),
      initialText: distanceFigure.text,
      parseInput: (text) => parseKickDistanceInput(text, units),
      errorValues: getErrorValues((line) => formatValue(getKickDistance(line), 'distance')),
    },
  };

  return (
    <Card style={styles.card}>
      <Stepper
        label={t('fields.yardLine')}
        canDecrease={yardLine > MIN_YARD_LINE}
        canIncrease={yardLine < MAX_YARD_LINE}
        onStep={(step) => onChange(clampYardLine(yardLine + step))}
      >
        <StepperValue figure={yardLineFigure} onPress={() => setEditedField('yardLine')} />
        <StepperValue
          figure={distanceFigure}
          color="primary"
          onPress={() => setEditedField('kickDistance')}
        />
      </Stepper>
      {editedField && (
        <NumberDialog
          {...dialogPropsByField[editedField]}
          onSubmit={onChange}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingVertical: 7 },
});
