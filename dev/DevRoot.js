import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../App';
import { DevControls } from './controls/DevControls';
import { useControlsShortcut } from './controls/useControlsShortcut';

const MIN_WIDE_WINDOW_WIDTH = 800;

export function DevRoot({ environment }) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const { areControlsOpen, closeControls, handleTouchStart } = useControlsShortcut();
  // null while App is unmounted.
  const [launchId, setLaunchId] = useState(null);

  const relaunchApp = useCallback(
    async (prepareStorage) => {
      setLaunchId(null);
      await prepareStorage?.();
      setLaunchId(environment.services.createId());
    },
    [environment],
  );

  useEffect(() => {
    environment.loadSettings().then(() => {
      relaunchApp();
      // The browser tests operate the controls through this object.
      globalThis.devControls = { ...environment, relaunchApp };
    });
  }, [environment, relaunchApp]);

  function relaunchFromControls(prepareStorage) {
    closeControls();
    relaunchApp(prepareStorage);
  }

  return (
    <View onTouchStart={handleTouchStart} style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.phone : styles.root}>
        {launchId && <App key={launchId} services={environment.services} />}
      </View>
      {(isWide || areControlsOpen) && (
        <View style={isWide ? styles.phone : StyleSheet.absoluteFill}>
          <DevControls
            environment={environment}
            onRelaunch={relaunchFromControls}
            onClose={isWide ? null : closeControls}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  wideRoot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    backgroundColor: '#D9DDE9',
  },
  phone: { width: 390, height: '100%', maxHeight: 844, overflow: 'hidden', borderRadius: 24 },
});
