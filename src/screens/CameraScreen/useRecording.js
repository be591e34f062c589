import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAppStateChange } from '../../components';
import { MAX_CLIP_DURATION_SEC } from '../../domain/clips';
import { addClip, diagnoseClipFailure, discardTemporaryFile } from '../../redux/clipThunks';
import { selectSettings } from '../../redux/settingsSlice';
import { useServices } from '../../services/ServicesContext';

const TICK_INTERVAL_MS = 1000;

// phase is 'starting', 'unavailable', 'idle', 'countdown', 'recording', 'saving' or 'saved', and
// elapsedSec counts within it. failure is null or { code, canRetry }.
export function useRecording(repKey, recorderRef) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { countdownSec, autoStopSec } = useSelector(selectSettings);
  const [{ phase, elapsedSec, failure }, setState] = useState({
    phase: 'starting',
    elapsedSec: 0,
    failure: null,
  });
  const [recordedUri, setRecordedUri] = useState(null);
  // null, or { isInterrupted } from the start of a recording until it is saved.
  const activeRecordingRef = useRef(null);
  const maxDurationSec = autoStopSec ?? MAX_CLIP_DURATION_SEC;

  function enterPhase(newPhase, newFailure = null) {
    setState({ phase: newPhase, elapsedSec: 0, failure: newFailure });
  }

  async function saveRecording(temporaryUri, { isInterrupted = false } = {}) {
    enterPhase('saving');
    const saveFailure = await dispatch(addClip(repKey, { temporaryUri, source: 'camera' }));
    if (saveFailure) enterPhase('idle', { ...saveFailure, canRetry: true });
    else if (isInterrupted) enterPhase('idle', { code: 'partlySaved' });
    else enterPhase('saved');
  }

  async function startRecording() {
    if (activeRecordingRef.current) return;
    activeRecordingRef.current = { isInterrupted: false };
    haptics.playImpact();
    enterPhase('recording');
    try {
      const temporaryUri = await recorderRef.current.startRecording(maxDurationSec);
      setRecordedUri(temporaryUri);
      await saveRecording(temporaryUri, activeRecordingRef.current);
    } catch {
      enterPhase('idle', dispatch(diagnoseClipFailure('interrupted')));
    }
    activeRecordingRef.current = null;
  }

  // A file that could not be saved stays for a retry until the next recording or the screen closes.
  useEffect(() => {
    if (!recordedUri) return undefined;
    return () => dispatch(discardTemporaryFile(recordedUri));
  }, [dispatch, recordedUri]);

  function stopCapture() {
    if (phase === 'countdown') enterPhase('idle');
    if (phase === 'recording') recorderRef.current.stopRecording();
  }

  const handleTick = useEffectEvent(() => {
    if (phase === 'countdown' && elapsedSec + 1 >= countdownSec) startRecording();
    else setState((state) => ({ ...state, elapsedSec: state.elapsedSec + 1 }));
  });

  useEffect(() => {
    if (phase !== 'countdown' && phase !== 'recording') return undefined;
    const intervalId = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [phase]);

  useAppStateChange('background', () => {
    if (activeRecordingRef.current) activeRecordingRef.current.isInterrupted = true;
    stopCapture();
  });

  return {
    phase,
    elapsedSec,
    failure,
    maxDurationSec,
    remainingCountdownSec: countdownSec - elapsedSec,
    startCapture: () => (countdownSec ? enterPhase('countdown') : startRecording()),
    stopCapture,
    retrySaving: () => saveRecording(recordedUri),
    // Android reports readiness again each time the camera reopens.
    handleReady: () => ['starting', 'unavailable'].includes(phase) && enterPhase('idle'),
    // An error during a recording is reported by that recording's promise.
    handleError: () =>
      !activeRecordingRef.current && enterPhase('unavailable', { code: 'cameraUnavailable' }),
  };
}
