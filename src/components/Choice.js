// Single choice from options: [{ value, label, description, leading, disabled }].
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARD_RADIUS } from '../theme/metrics';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, SheetContent } from './Sheet';

export function SelectionIcon({ isSelected }) {
  return isSelected ? <Icon name="check-circle" color="primary" /> : <Icon name="circle-outline" />;
}

function ChoiceRow({ isSelected, ...listRowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<SelectionIcon isSelected={isSelected} />}
      {...listRowProps}
    />
  );
}

export function ChoiceCard({ isSelected, ...listRowProps }) {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: isSelected ? colors.primary : colors.surface,
  };

  return <ChoiceRow isSelected={isSelected} style={[styles.card, colorStyle]} {...listRowProps} />;
}

function ChoiceList({ options, value, onChange, onDismiss, rowStyle }) {
  function selectOption(option) {
    onChange(option.value);
    onDismiss();
  }

  return (
    <View role="radiogroup">
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          title={option.label}
          description={option.description}
          leading={option.leading}
          disabled={option.disabled}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
          style={rowStyle}
        />
      ))}
    </View>
  );
}

export function ChoiceDialog({ title, ...listProps }) {
  return (
    <Dialog title={title} onCancel={listProps.onDismiss}>
      <ChoiceList rowStyle={styles.dialogRow} {...listProps} />
    </Dialog>
  );
}

export function ChoiceSheet({ isVisible, title, children, ...listProps }) {
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={listProps.onDismiss}>
      <SheetContent isList>
        <ChoiceList {...listProps} />
        {children}
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 16, borderRadius: CARD_RADIUS, borderWidth: 2 },
  dialogRow: { paddingHorizontal: 0 },
});
