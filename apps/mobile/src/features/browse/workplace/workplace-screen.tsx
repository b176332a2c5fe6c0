import { MAX_WORKPLACE_NAME_LENGTH } from '@house-hunting/domain/search/commute-schemas';
import LockIcon from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../components/routes';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { FormBody } from '../../../components/screen/screen-body';
import { IconText } from '../../../ui/icon-text';
import { SearchField } from '../../../ui/search-field';
import { Caption } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { SuggestionRow } from '../search/suggestion-row';
import { useWorkplaceSearch } from './use-workplace-search';
import { WorkplaceSuggestions } from './workplace-suggestions';

export function WorkplaceScreen({ navigation, route }: ScreenProps<'Workplace'>): ReactElement {
  const { t } = useTranslation();
  const { filters } = route.params;
  const { searchFromWorkplace, removeWorkplace } = useWorkplaceSearch(filters);
  const [text, setText] = useState(route.params.text ?? '');
  const typedText = text.trim();

  return (
    <Screen>
      <ScreenHeader title={t('commute.workplace.title')} />
      <View style={styles.field}>
        <SearchField
          label={t('commute.workplace.label')}
          placeholder={t('commute.workplace.label')}
          autoFocus
          maxLength={MAX_WORKPLACE_NAME_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FormBody>
        {typedText === '' ? (
          <Caption>{t('commute.workplace.intro')}</Caption>
        ) : (
          <WorkplaceSuggestions typedText={typedText} onSelect={searchFromWorkplace} />
        )}
        <SuggestionRow
          icon={MapIcon}
          title={t('commute.workplace.setPin')}
          isAccented
          onPress={() => navigation.navigate('WorkplacePin', { filters })}
        />
        {filters.workplace && typedText === '' && (
          <SuggestionRow
            icon={XIcon}
            title={t('commute.workplace.remove')}
            detail={filters.workplace.name}
            onPress={removeWorkplace}
          />
        )}
        <IconText icon={LockIcon} color="textSecondary">
          {t('commute.workplace.privacy')}
        </IconText>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm } });
