import { LANGUAGE_NAMES, LANGUAGES } from '@house-hunting/domain/i18n/languages';
import GlobeIcon from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/language-provider';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

/** Offers each other language by its own name, for a person who cannot read the current one. */
export function LanguageSwitch(): ReactElement {
  const { language: currentLanguage, chooseLanguage } = useLanguage();
  return (
    <Row gap="sm" justify="flex-end">
      {LANGUAGES.filter((language) => language !== currentLanguage).map((language) => (
        <Button
          key={language}
          label={LANGUAGE_NAMES[language]}
          icon={GlobeIcon}
          variant="floating"
          isSmall
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Row>
  );
}
