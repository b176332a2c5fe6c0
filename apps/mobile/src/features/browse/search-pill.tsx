import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../components/routes';
import { Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Shows the current search and opens the Search screen. */
export function SearchPill({ text }: { text: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={text ? t('browse.search.openWithText', { text }) : t('browse.search.open')}
      onPress={() => navigation.navigate('Search')}
      style={styles.pill}
    >
      <SearchIcon size={20} color={colors.text} />
      <Text
        weight={text ? 'bold' : 'medium'}
        color={text ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text ?? t('browse.search.pillPlaceholder')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    pill: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.background,
      boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)',
    },
    text: { flex: 1 },
  }),
);
