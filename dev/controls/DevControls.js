import { useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { darkColors } from '../../src/theme/dark';
import { DEV_SETTING_OPTIONS } from '../devSettings';

// The app reads these at launch.
const RELAUNCH_SETTINGS = ['subscription', 'clockOffsetDays', 'storageReads'];

function DevButton({ label, isSelected, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={[styles.button, isSelected && styles.selectedButton]}
      {...pressableProps}
    >
      <Text style={isSelected ? styles.selectedText : styles.text}>{label}</Text>
    </Pressable>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.sectionTitle}>{title}</Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export function DevControls({
  environment: { devSettings, eraseData, loadSampleSeason },
  onRelaunch,
  onClose,
}) {
  const values = useSyncExternalStore(devSettings.subscribe, devSettings.getValues);

  function changeSetting(name, value) {
    devSettings.setValues({ [name]: value });
    if (RELAUNCH_SETTINGS.includes(name)) onRelaunch();
  }

  function resetEverything() {
    devSettings.resetValues();
    onRelaunch(eraseData);
  }

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={[styles.content, onClose && styles.fullScreenContent]}
    >
      <Section title="Dev controls">
        {onClose && <DevButton label="Close dev controls" onPress={onClose} />}
        <DevButton label="Relaunch" onPress={() => onRelaunch()} />
        <DevButton label="Reinstall" onPress={() => onRelaunch(eraseData)} />
        <DevButton label="Reset everything" onPress={resetEverything} />
        <DevButton label="Load sample season" onPress={() => onRelaunch(loadSampleSeason)} />
        <DevButton
          label="Load 10,000 reps"
          onPress={() => onRelaunch(() => loadSampleSeason({ repCount: 10_000 }))}
        />
      </Section>
      {Object.entries(DEV_SETTING_OPTIONS).map(([name, options]) => (
        <Section key={name} title={name}>
          {options.map((option) => (
            <DevButton
              key={option}
              aria-label={`${name}: ${option}`}
              label={option}
              isSelected={values[name] === option}
              onPress={() => changeSetting(name, option)}
            />
          ))}
        </Section>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: darkColors.surface },
  content: { gap: 10, padding: 16 },
  fullScreenContent: { paddingVertical: 64 },
  section: { gap: 4 },
  sectionTitle: { color: darkColors.textSecondary, fontSize: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: darkColors.outline,
  },
  selectedButton: { backgroundColor: darkColors.primary },
  text: { color: darkColors.text },
  selectedText: { color: darkColors.onPrimary },
});
