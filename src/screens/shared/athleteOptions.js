import { Avatar, joinTexts } from '../../components';

export function formatPositions({ positions }, t) {
  return positions.map((position) => t(`positions.${position}`)).join(', ');
}

// An option of ChoiceSheet or ChoiceDialog.
export function createAthleteOption(athlete, t) {
  return {
    value: athlete.id,
    label: athlete.name,
    description: joinTexts([
      formatPositions(athlete, t),
      athlete.archived && t('athletes.archivedOne'),
    ]),
    leading: <Avatar athlete={athlete} size={44} />,
  };
}
