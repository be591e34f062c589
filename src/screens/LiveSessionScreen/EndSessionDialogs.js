import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Dialog, joinTexts, useFormatter, useToday } from '../../components';
import { getLocalDate } from '../../domain/dates';
import { hasOutcome } from '../../domain/draftRep';
import { getLastActivityTime } from '../../domain/sessions';
import { deleteSession, endSession } from '../../redux/sessionThunks';

function DiscardSessionDialog({ session, draftWarning, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function discardSession() {
    navigation.goBack();
    dispatch(deleteSession(session.id));
  }

  return (
    <Dialog
      title={t('endSession.discardTitle')}
      message={joinTexts([t('endSession.discardMessage'), draftWarning], ' ')}
      confirmLabel={t('endSession.discard')}
      cancelLabel={t('endSession.keepCharting')}
      isDestructive
      onConfirm={discardSession}
      onCancel={onCancel}
    />
  );
}

// endedAt and message default to ending the session now.
export function EndSessionDialog({ session, repCount, draftRep, endedAt, message, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const draftWarning =
    hasOutcome(draftRep) &&
    (draftRep.videoId ? t('endSession.unsavedRepWithVideo') : t('endSession.unsavedRep'));

  function confirmEnd() {
    navigation.replace('SessionSummary', { sessionId: session.id });
    dispatch(endSession(session.id, endedAt));
  }

  if (repCount === 0)
    return (
      <DiscardSessionDialog session={session} draftWarning={draftWarning} onCancel={onCancel} />
    );

  return (
    <Dialog
      title={t('endSession.title')}
      message={joinTexts(
        [message ?? t('endSession.message', { count: repCount }), draftWarning],
        ' ',
      )}
      confirmLabel={t('endSession.confirm')}
      cancelLabel={t('endSession.keepCharting')}
      onConfirm={confirmEnd}
      onCancel={onCancel}
    />
  );
}

// Offers, once a day, to end a session from an earlier day at the time of its last rep.
export function StaleSessionPrompt({ session, reps, draftRep }) {
  const { t, formatDate, formatTimeOfDay } = useFormatter();
  const today = useToday();
  const isFocused = useIsFocused();
  const [dismissedDate, setDismissedDate] = useState(null);
  const lastActivityTime = getLastActivityTime(session, reps);

  if (!isFocused || dismissedDate === today || getLocalDate(lastActivityTime) >= today) return null;

  return (
    <EndSessionDialog
      session={session}
      repCount={reps.length}
      draftRep={draftRep}
      endedAt={lastActivityTime}
      message={t('endSession.staleMessage', {
        date: formatDate(lastActivityTime),
        time: formatTimeOfDay(lastActivityTime),
      })}
      onCancel={() => setDismissedDate(today)}
    />
  );
}
