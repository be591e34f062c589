import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';

import { CARD_RADIUS } from '../theme/metrics';
import { AppBarAction } from './AppBar';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalPortal } from './ModalPortal';

// The menu at the right end of an app bar. items is [{ icon, label, onPress, isDestructive }];
// falsy entries are skipped.
export function OverflowMenu({ items, icon = 'dots-vertical', label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <AppBarAction
        icon={icon}
        label={label ?? t('common.moreOptions')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalPortal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.container}
            contentContainerStyle={[styles.menu, { backgroundColor: colors.surface }]}
          >
            {items.filter(Boolean).map((item) => (
              <ListRow
                key={item.label}
                leading={
                  <Icon name={item.icon} color={item.isDestructive ? 'error' : 'textSecondary'} />
                }
                title={item.label}
                trailingIcon={null}
                onPress={() => selectItem(item)}
              />
            ))}
          </Modal>
        </ModalPortal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  menu: { width: 264, margin: 8, paddingVertical: 4, borderRadius: CARD_RADIUS },
});
