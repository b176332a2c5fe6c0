import type { LucideIcon } from 'lucide-react-native';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../components/join-parts';
import { useAppNavigation } from '../../components/routes';
import { Column } from '../../ui/layout';
import { CompactTextProvider, Text } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface SearchPillProps {
  text: string | undefined;
  detail?: string;
  icon?: LucideIcon;
}

/** Shows the current search and opens the Search screen. */
export function SearchPill({ text, detail, icon: Icon = SearchIcon }: SearchPillProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={text ? t('browse.search.openWithText', { text: joinParts([text, detail]) }) : t('browse.search.open')}
      onPress={() => navigation.navigate('Search')}
      style={styles.pill}
    >
      <Icon size={20} color={colors.text} />
      <Column fill>
        <CompactTextProvider>
          <Text weight={text ? 'bold' : 'medium'} color={text ? 'text' : 'textSecondary'} numberOfLines={1}>
            {text ?? t('browse.search.pillPlaceholder')}
          </Text>
          {Boolean(detail) && (
            <Text variant="badge" weight="medium" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </CompactTextProvider>
      </Column>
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
  }),
);
