import { LANGUAGES, selectLanguage, type Language } from '@house-hunting/domain/i18n/languages';
import { changeLanguage } from 'i18next';
import { createContext, useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ignoreError } from '../api/ignore-error';
import { useDevice } from '../device/device-context';
import { useRequiredContext } from '../ui/use-required-context';
import './set-up-i18n';

const LANGUAGE_STORAGE_KEY = 'language.v1';

interface LanguageContextValue {
  language: Language;
  chooseLanguage(language: Language): void;
}

const LanguageContext = createContext<LanguageContextValue | undefined>(undefined);

export function useLanguage(): LanguageContextValue {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}

/** Follows the phone's language until the user chooses one. Renders nothing until the stored choice is read. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement | null {
  const device = useDevice();
  const [deviceLanguage, setDeviceLanguage] = useState(() => selectLanguage(device.getLanguageTags()));
  const [choice, setChoice] = useState<{ language: Language | undefined }>();
  const language = choice?.language ?? deviceLanguage;

  useEffect(() => {
    device.storage
      .getItem(LANGUAGE_STORAGE_KEY)
      .catch(ignoreError)
      .then((text) => setChoice({ language: LANGUAGES.find((candidate) => candidate === text) }));
    // The user leaves the app to change the phone's language.
    return device.subscribeToForeground(() => setDeviceLanguage(selectLanguage(device.getLanguageTags())));
  }, [device]);

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [language]);

  function chooseLanguage(chosenLanguage: Language): void {
    setChoice({ language: chosenLanguage });
    device.storage.setItem(LANGUAGE_STORAGE_KEY, chosenLanguage).catch(ignoreError);
  }

  return choice ? <LanguageContext value={{ language, chooseLanguage }}>{children}</LanguageContext> : null;
}
