import { useTranslation } from 'react-i18next';

import {
  Icon,
  IconTile,
  ListCard,
  ListRow,
  SectionLabel,
  SessionTypeIcon,
  TextField,
} from '../../components';
import { toggleItem } from '../../domain/arrays';
import {
  getAthleteKinds,
  MAX_JERSEY_NUMBER,
  MAX_NAME_LENGTH,
  POSITIONS,
} from '../../domain/athletes';

function PositionRow({ position, isSelected, onPress }) {
  const { t } = useTranslation();
  const [firstKind] = getAthleteKinds({ positions: [position] });

  return (
    <ListRow
      role="checkbox"
      aria-label={t(`positions.${position}`)}
      aria-checked={isSelected}
      leading={
        <IconTile>
          <SessionTypeIcon type={firstKind} />
        </IconTile>
      }
      title={t(`positions.${position}`)}
      description={t(`athleteForm.positionHints.${position}`)}
      trailing={
        isSelected ? (
          <Icon name="checkbox-marked" color="primary" />
        ) : (
          <Icon name="checkbox-blank-outline" />
        )
      }
      onPress={onPress}
    />
  );
}

// form is the result of useAthleteForm.
export function AthleteFields({ form: { values, errors, changeValues }, hasJerseyField = false }) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        label={t('athleteForm.name')}
        value={values.name}
        errorMessage={
          errors.name && t(`inputErrors.${errors.name}`, { maxLength: MAX_NAME_LENGTH })
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(name) => changeValues({ name })}
      />
      {hasJerseyField && (
        <TextField
          label={t('athleteForm.jersey')}
          placeholder={t('common.optional')}
          value={values.jersey}
          errorMessage={errors.jersey && t('inputErrors.jerseyRange', { max: MAX_JERSEY_NUMBER })}
          inputMode="numeric"
          onChangeText={(jersey) => changeValues({ jersey })}
        />
      )}
      <SectionLabel>{t('athleteForm.positions')}</SectionLabel>
      <ListCard>
        {POSITIONS.map((position) => (
          <PositionRow
            key={position}
            position={position}
            isSelected={values.positions.includes(position)}
            onPress={() => changeValues({ positions: toggleItem(values.positions, position) })}
          />
        ))}
      </ListCard>
    </>
  );
}
