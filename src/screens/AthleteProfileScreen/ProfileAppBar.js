import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppBar, AppBarAction, joinTexts, OverflowMenu, useSnackbar } from '../../components';
import { selectActiveAthlete } from '../../redux/athleteSelectors';
import { deleteAthlete, updateAthlete } from '../../redux/athleteThunks';
import { activateAthlete } from '../../redux/liveSessionThunks';
import { selectPersonalBests } from '../../redux/personalBestSelectors';
import { formatPositions } from '../shared/athleteOptions';
import { DeleteAthleteDialog } from '../shared/DeleteAthleteDialog';

export function ProfileAppBar({ athlete }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isActive = useSelector(selectActiveAthlete) === athlete;
  const hasBests = useSelector((state) => selectPersonalBests(state, athlete.id).length > 0);
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);
  const { id: athleteId, name, jersey, archived } = athlete;

  function makeAthleteActive() {
    dispatch(activateAthlete(athleteId));
    showSnackbar(t('athletes.activated', { name }));
  }

  function toggleArchived() {
    navigation.goBack();
    dispatch(updateAthlete(athleteId, { archived: !archived }));
    if (!archived) showSnackbar(t('athletes.archivedMessage', { name }));
  }

  function confirmDelete() {
    setIsDeleteRequested(false);
    navigation.goBack();
    dispatch(deleteAthlete(athleteId));
  }

  const menuItems = [
    !archived &&
      !isActive && {
        icon: 'account-check-outline',
        label: t('athletes.makeActive'),
        onPress: makeAthleteActive,
      },
    {
      icon: 'archive-outline',
      label: archived ? t('athletes.unarchive') : t('athletes.archive'),
      onPress: toggleArchived,
    },
    {
      icon: 'delete-outline',
      label: t('athletes.delete'),
      isDestructive: true,
      onPress: () => setIsDeleteRequested(true),
    },
  ];

  return (
    <AppBar
      title={name}
      subtitle={joinTexts([
        jersey !== null && `#${jersey}`,
        formatPositions(athlete, t),
        archived && t('athletes.archivedOne'),
      ])}
      backType="back"
      actions={
        <>
          {hasBests && (
            <AppBarAction
              icon="share-variant-outline"
              label={t('share.title')}
              onPress={() => navigation.navigate('ShareCard', { athleteId })}
            />
          )}
          <AppBarAction
            icon="pencil-outline"
            label={t('athleteForm.editTitle')}
            onPress={() => navigation.navigate('AthleteForm', { athleteId })}
          />
          <OverflowMenu items={menuItems} />
        </>
      }
    >
      {isDeleteRequested && (
        <DeleteAthleteDialog
          athlete={athlete}
          onConfirm={confirmDelete}
          onCancel={() => setIsDeleteRequested(false)}
        />
      )}
    </AppBar>
  );
}
