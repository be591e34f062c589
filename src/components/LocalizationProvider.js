import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createI18n, resolveLocale } from '../i18n';
import { selectLanguageSetting, selectUnits } from '../redux/settingsSlice';
import { useToday } from './clockHooks';
import { createFormatter } from './formatter';

const FormatterContext = createContext(null);

// Returns t and the format functions for the current language, units and date.
export function useFormatter() {
  return useContext(FormatterContext);
}

export function LocalizationProvider({ children }) {
  const locale = resolveLocale(useSelector(selectLanguageSetting), useLocales());
  const units = useSelector(selectUnits);
  const today = useToday();

  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatter = useMemo(
    () => createFormatter({ t: i18n.t, locale, units, today }),
    [i18n, locale, units, today],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
