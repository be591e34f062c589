import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Provider, useStore } from 'react-redux';

function createSnapshotStore(store, state) {
  return { ...store, getState: () => state, subscribe: () => () => {} };
}

// Screens below the focused one stay mounted. This gives them a snapshot of the state, so that
// saving a rep does not recompute History. Their dispatch still reaches the real store.
export function ScreenStoreProvider({ children }) {
  const store = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A screen that closes and then deletes its record keeps showing it during the transition.
  const [removal, setRemoval] = useState(null);
  // A listener that runs after this one can still prevent the removal.
  const stateAtRemoval = removal && !removal.event.defaultPrevented ? removal.state : null;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        setRemoval({ event, state: store.getState() });
      }),
    [navigation, store],
  );

  const screenStore = useMemo(
    () =>
      isFocused && !stateAtRemoval
        ? store
        : createSnapshotStore(store, stateAtRemoval ?? store.getState()),
    [isFocused, stateAtRemoval, store],
  );

  return <Provider store={screenStore}>{children}</Provider>;
}
