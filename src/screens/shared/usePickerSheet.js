// A point of a chart can stand for several reps or sessions. One opens directly; several are listed
// in a sheet, which the caller renders.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { Sheet, useFormatter } from '../../components';
import { getRepKey } from '../../domain/reps';
import { RepRow } from './RepRow';
import { navigateToSession, SessionRow } from './SessionRow';

function usePickerSheet({ titleKey, openItem, renderItem }) {
  const { t } = useFormatter();
  const [items, setItems] = useState([]);
  const [isVisible, setIsVisible] = useState(false);

  function openItems(pressedItems) {
    if (pressedItems.length === 1) {
      openItem(pressedItems[0]);
    } else {
      setItems(pressedItems);
      setIsVisible(true);
    }
  }

  // The listed records can be edited or deleted on the screen that opens.
  if (!useIsFocused() && isVisible) setIsVisible(false);

  const sheet = (
    <Sheet
      isVisible={isVisible}
      title={t(titleKey, { count: items.length })}
      onDismiss={() => setIsVisible(false)}
    >
      <FlatList data={items} windowSize={5} renderItem={({ item }) => renderItem(item)} />
    </Sheet>
  );

  return [openItems, sheet];
}

export function useRepPicker() {
  const { formatDay } = useFormatter();
  const navigation = useNavigation();
  const openRep = (rep) => navigation.navigate('RepDetail', getRepKey(rep));

  return usePickerSheet({
    titleKey: 'counts.reps',
    openItem: openRep,
    renderItem: (rep) => (
      <RepRow rep={rep} context={formatDay(rep.createdAt)} onPress={() => openRep(rep)} />
    ),
  });
}

// The items are session logs.
export function useSessionPicker() {
  const navigation = useNavigation();

  return usePickerSheet({
    titleKey: 'counts.sessions',
    openItem: ({ session }) => navigateToSession(navigation, session),
    renderItem: ({ session, reps }) => <SessionRow session={session} reps={reps} />,
  });
}
