import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import {
  AppBar,
  Chip,
  ChipRow,
  Dialog,
  joinTexts,
  OverflowMenu,
  useFormatter,
} from '../../components';
import { getDurationMinutes } from '../../domain/sessions';
import { deleteSession } from '../../redux/sessionThunks';
import { AthleteRadioChip } from '../shared/AthleteRadioChip';
import { formatDeletedItems } from '../shared/deletionText';
import { useSpreadsheetExport } from '../shared/useSpreadsheetExport';

export function SummaryAppBar({
  log: { session, reps },
  visibleReps,
  athletes,
  athleteId,
  onAthleteChange,
}) {
  const { t, formatDay } = useFormatter();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  const [exportSpreadsheet] = useSpreadsheetExport(() => [{ session, reps: visibleReps }]);
  const duration =
    session.status === 'active'
      ? t('common.inProgress')
      : t('counts.minutes', { count: getDurationMinutes(session) });

  const shareItems = [
    {
      icon: 'image-outline',
      label: t('share.title'),
      onPress: () => navigation.navigate('ShareCard', { sessionId: session.id, athleteId }),
    },
    { icon: 'table-arrow-right', label: t('spreadsheet.export'), onPress: exportSpreadsheet },
  ];
  const menuItems = [
    {
      icon: 'delete-outline',
      label: t('summary.delete'),
      isDestructive: true,
      onPress: () => setIsDeleteRequested(true),
    },
  ];

  function confirmDelete() {
    setIsDeleteRequested(false);
    if (session.status === 'active') navigation.popToTop();
    else navigation.goBack();
    dispatch(deleteSession(session.id));
  }

  return (
    <AppBar
      title={t(`sessionNames.${session.type}`)}
      subtitle={joinTexts([formatDay(session.startedAt), duration, session.location])}
      backType="back"
      actions={
        <>
          {visibleReps.length > 0 && (
            <OverflowMenu icon="share-variant-outline" label={t('share.menu')} items={shareItems} />
          )}
          <OverflowMenu items={menuItems} />
        </>
      }
    >
      {athletes.length > 1 && (
        <ChipRow selectedIndex={athletes.findIndex(({ id }) => id === athleteId) + 1}>
          <Chip
            variant="appBar"
            role="radio"
            label={t('summary.all')}
            isSelected={athleteId === null}
            onPress={() => onAthleteChange(null)}
          />
          {athletes.map((athlete) => (
            <AthleteRadioChip
              key={athlete.id}
              athlete={athlete}
              isSelected={athlete.id === athleteId}
              onPress={() => onAthleteChange(athlete.id)}
            />
          ))}
        </ChipRow>
      )}
      {isDeleteRequested && (
        <Dialog
          title={t('summary.deleteTitle')}
          message={t('summary.deleteMessage', { items: formatDeletedItems(reps, t) })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsDeleteRequested(false)}
        />
      )}
    </AppBar>
  );
}
