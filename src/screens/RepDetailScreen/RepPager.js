import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ScreenFooter, Text } from '../../components';

function PagerButton({ rep, icon, hint, style, onSelect }) {
  const { t } = useTranslation();

  return (
    <View style={styles.side}>
      {rep && (
        <Button
          variant="text"
          isSmall
          icon={icon}
          label={t('common.repNumber', { seq: rep.seq })}
          accessibilityHint={hint}
          onPress={() => onSelect(rep)}
          style={[styles.button, style]}
        />
      )}
    </View>
  );
}

export function RepPager({ reps, currentRep, onSelect }) {
  const { t } = useTranslation();
  const repIndex = reps.indexOf(currentRep);

  return (
    <ScreenFooter style={styles.footer}>
      <PagerButton
        rep={reps[repIndex - 1]}
        icon="chevron-left"
        hint={t('repDetail.previous')}
        onSelect={onSelect}
      />
      <Text variant="secondary" color="textSecondary" isCompact>
        {t('common.position', { position: repIndex + 1, total: reps.length })}
      </Text>
      <PagerButton
        rep={reps[repIndex + 1]}
        icon="chevron-right"
        hint={t('repDetail.next')}
        style={styles.nextButton}
        onSelect={onSelect}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', paddingTop: 8, paddingHorizontal: 8 },
  side: { flex: 1, minHeight: 48 },
  button: { justifyContent: 'flex-start', paddingHorizontal: 4 },
  nextButton: { flexDirection: 'row-reverse' },
});
