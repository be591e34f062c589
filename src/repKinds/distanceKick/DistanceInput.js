import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card, NumberDialog, Stepper, StepperValue, useFormatter } from '../../components';
import {
  convertToStoredDistance,
  getMaxWholeDistance,
  parseDistanceInput,
} from '../../domain/kinds/distanceKick';
import { convertFromYards } from '../../domain/units';

// distance and typicalDistance are in yards. The first step on a blank value gives typicalDistance.
export function DistanceInput({ distance, typicalDistance, onChange }) {
  const { t, units, createFigure } = useFormatter();
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const figure = createFigure(t('fields.distance'), distance, 'distance');
  const isBlank = distance === null;

  // The slider and the steppers move in whole display units.
  const convertToWholeUnits = (yards) => Math.round(convertFromYards(yards, units));
  const sliderValue = convertToWholeUnits(distance ?? 0);
  const maxSliderValue = getMaxWholeDistance(units);

  function changeSliderValue(newValue) {
    if (newValue !== sliderValue) onChange(convertToStoredDistance(newValue, units));
  }

  return (
    <Card style={styles.card}>
      <Stepper
        label={figure.label}
        canDecrease={isBlank || sliderValue > 0}
        canIncrease={sliderValue < maxSliderValue}
        onStep={(step) =>
          changeSliderValue(isBlank ? convertToWholeUnits(typicalDistance) : sliderValue + step)
        }
      >
        <StepperValue figure={figure} onPress={() => setIsEditing(true)} />
      </Stepper>
      <Slider
        accessibilityLabel={figure.label}
        value={sliderValue}
        minimumValue={0}
        maximumValue={maxSliderValue}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        onValueChange={changeSliderValue}
        style={styles.slider}
      />
      {isEditing && (
        <NumberDialog
          title={figure.label}
          label={t(`unitNames.${units}`)}
          initialText={isBlank ? '' : figure.text}
          parseInput={(text) => parseDistanceInput(text, units)}
          errorValues={{ max: maxSliderValue }}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 8, paddingBottom: 0 },
  slider: { height: 44, marginHorizontal: 4 },
});
