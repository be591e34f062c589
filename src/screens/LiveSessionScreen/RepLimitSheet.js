import { useNavigation } from '@react-navigation/native';
import { range } from 'd3-array';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  Banner,
  Button,
  Sheet,
  SheetContent,
  SheetFooter,
  Text,
  ValueText,
} from '../../components';
import {
  countRequiredExtensions,
  FREE_REP_LIMIT,
  getRepLimit,
  isRepLimitReached,
  MAX_EXTENSION_COUNT,
  REPS_PER_EXTENSION,
} from '../../domain/repLimit';
import { useRepLimit } from './useRepLimit';
import { useRewardedAd } from './useRewardedAd';

function LimitMeter({ repCount, repLimit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View>
      <ValueText
        variant="stopwatch"
        text={repCount}
        unit={`/ ${t('counts.reps', { count: repLimit })}`}
        align="center"
      />
      <View style={styles.meter}>
        {range(FREE_REP_LIMIT).map((segmentIndex) => (
          <View key={segmentIndex} style={[styles.segment, { backgroundColor: colors.primary }]} />
        ))}
      </View>
    </View>
  );
}

function RepLimitOptions({ session, repCount: currentRepCount, onEnd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adStatus, watchAd } = useRewardedAd(session.id);
  // The draft rep is saved during the closing transition, so repCount keeps its initial value.
  const [repCount] = useState(currentRepCount);
  const { extensionsUsed } = session;

  const repLimit = getRepLimit({ isPremium: false, extensionsUsed });
  const remainingAdCount = MAX_EXTENSION_COUNT - extensionsUsed;
  const requiredAdCount = countRequiredExtensions(repCount, repLimit);
  const canExtend = requiredAdCount <= remainingAdCount;
  const extensionText = canExtend
    ? t('limit.extensionsLeft', { count: remainingAdCount })
    : t('limit.noExtensions');
  const isLoading = adStatus === 'loading';

  return (
    <>
      <SheetContent>
        <LimitMeter repCount={repCount} repLimit={repLimit} />
        <Text role="heading" variant="title" align="center">
          {t('limit.title')}
        </Text>
        <Text
          color="textSecondary"
          align="center"
        >{`${t('limit.message', { repCount })} ${extensionText}`}</Text>
        {canExtend && requiredAdCount > 1 && (
          <Banner
            tone="info"
            message={t('limit.severalAdsRequired', { adCount: requiredAdCount })}
          />
        )}
      </SheetContent>
      <SheetFooter>
        {adStatus === 'unavailable' && <Banner message={t('limit.adUnavailable')} />}
        {adStatus === 'closed' && <Banner tone="info" message={t('limit.adClosed')} />}
        {canExtend && (
          <Button
            icon="play-circle-outline"
            label={
              isLoading
                ? t('limit.loadingAd')
                : t('limit.watchAd', { repCount: REPS_PER_EXTENSION })
            }
            isLoading={isLoading}
            onPress={watchAd}
          />
        )}
        <Button
          variant={canExtend ? 'tonal' : 'accent'}
          icon="star-four-points"
          label={t('plan.goPremium')}
          disabled={isLoading}
          onPress={() => navigation.navigate('Paywall')}
        />
        <Button
          variant="text"
          isSmall
          label={t('endSession.confirm')}
          disabled={isLoading}
          onPress={onEnd}
        />
      </SheetFooter>
    </>
  );
}

// Calls onLimitLifted when repLimit is removed or exceeds repCount.
export function RepLimitSheet({ isVisible, session, repCount, onLimitLifted, onEnd, onDismiss }) {
  const repLimit = useRepLimit(session);
  const isLimitLifted = isVisible && !isRepLimitReached(repCount, repLimit);
  const notifyLimitLifted = useEffectEvent(onLimitLifted);

  useEffect(() => {
    if (isLimitLifted) notifyLimitLifted();
  }, [isLimitLifted]);

  return (
    <Sheet isVisible={isVisible} onDismiss={onDismiss}>
      <RepLimitOptions session={session} repCount={repCount} onEnd={onEnd} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3, marginTop: 4 },
  segment: { flex: 1, height: 8, borderRadius: 3 },
});
