import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';

import { CARD_RADIUS, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../theme/metrics';

const DEBOUNCE_MS = 250;

export function SearchField({ onSelectionChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const applySearch = useMemo(
    () => debounce((searchText) => onSelectionChange({ searchText }), DEBOUNCE_MS),
    [onSelectionChange],
  );

  useEffect(() => applySearch.cancel, [applySearch]);

  function changeText(newText) {
    setText(newText);
    applySearch(newText);
  }

  return (
    <Searchbar
      autoFocus
      aria-label={t('history.search')}
      placeholder={t('history.searchHint')}
      searchAccessibilityLabel={t('history.search')}
      clearAccessibilityLabel={t('history.clearSearch')}
      value={text}
      onChangeText={changeText}
      style={[styles.field, { backgroundColor: colors.surfaceVariant }]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_PADDING, marginBottom: 6, borderRadius: CARD_RADIUS },
  input: { minHeight: TOUCH_TARGET_SIZE },
});
