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

// Returns the time of the session's last rep if that was on an earlier day, and otherwise null.
function useStaleEndTime(session, reps) {
  const lastActivityTime = getLastActivityTime(session, reps);
  return getLocalDate(lastActivityTime) < useToday() ? lastActivityTime : null;
}

export function EndSessionDialog({ session, reps, draftRep, onCancel }) {
  const { t, formatDate, formatTimeOfDay } = useFormatter();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const draftWarning =
    hasOutcome(draftRep) &&
    (draftRep.videoId ? t('endSession.unsavedRepWithVideo') : t('endSession.unsavedRep'));

  const endedAt = useStaleEndTime(session, reps);
  const message = endedAt
    ? t('endSession.staleMessage', { date: formatDate(endedAt), time: formatTimeOfDay(endedAt) })
    : t('endSession.message', { count: reps.length });

  function confirmEnd() {
    navigation.replace('SessionSummary', { sessionId: session.id });
    dispatch(endSession(session.id, endedAt));
  }

  if (reps.length === 0)
    return (
      <DiscardSessionDialog session={session} draftWarning={draftWarning} onCancel={onCancel} />
    );

  return (
    <Dialog
      title={t('endSession.title')}
      message={joinTexts([message, draftWarning], ' ')}
      confirmLabel={t('endSession.confirm')}
      cancelLabel={t('endSession.keepCharting')}
      onConfirm={confirmEnd}
      onCancel={onCancel}
    />
  );
}

// Offers to end a session that is resumed on a later day.
export function StaleSessionPrompt({ session, reps, draftRep }) {
  const isFocused = useIsFocused();
  const isStale = useStaleEndTime(session, reps) !== null;
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isFocused || !isStale || isDismissed) return null;

  return (
    <EndSessionDialog
      session={session}
      reps={reps}
      draftRep={draftRep}
      onCancel={() => setIsDismissed(true)}
    />
  );
}
