import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, TextField } from '../../components';
import { isTextTooLong, MAX_LOCATION_LENGTH } from '../../domain/text';

export function LocationField({ location, recentLocations, onChange, inputRef }) {
  const { t } = useTranslation();
  const suggestions = recentLocations.filter((suggestion) => suggestion !== location.trim());

  return (
    <>
      <TextField
        ref={inputRef}
        label={t('startSession.location')}
        placeholder={t('common.optional')}
        value={location}
        errorMessage={
          isTextTooLong(location, MAX_LOCATION_LENGTH) &&
          t('inputErrors.textLength', { maxLength: MAX_LOCATION_LENGTH })
        }
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
