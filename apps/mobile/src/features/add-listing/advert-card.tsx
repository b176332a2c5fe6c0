import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useToastAction } from '../../components/actions/use-toast-action';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { AdvertSummary } from './advert-summary';
import { StartOptionHeading } from './start-option';
import type { PastedAdvert } from './use-pasted-advert';

/** Several times the length of a long advert. */
const MAX_ADVERT_LENGTH = 10_000;

export function AdvertCard({ pastedAdvert }: { pastedAdvert: PastedAdvert }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const device = useDevice();
  const showToast = useToast();
  const { text, hasText, setText, isUnsaved, advert, unit, selectUnit } = pastedAdvert;
  const [clearedText, setClearedText] = useState('');

  const pasteAction = useToastAction(async () => {
    const copiedText = (await device.readClipboard()).trim();
    if (copiedText === '') showToast((t) => t('addListing.advert.emptyClipboard'));
    else setText(copiedText.slice(0, MAX_ADVERT_LENGTH));
  });

  function clearText(): void {
    setClearedText(text);
    setText('');
  }

  return (
    <Card style={hasText && styles.activeCard}>
      <StartOptionHeading
        icon={ClipboardPasteIcon}
        title={t('addListing.advert.title')}
        detail={t('addListing.advert.detail')}
      >
        {hasText && (
          <View style={styles.clearButton}>
            <IconButton icon={XIcon} label={t('addListing.advert.clear')} variant="plain" onPress={clearText} />
          </View>
        )}
      </StartOptionHeading>
      <TextInput
        multiline
        aria-label={t('addListing.advert.label')}
        placeholder={t('addListing.advert.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxLength={MAX_ADVERT_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {isUnsaved && <Caption color="error">{t('addListing.advert.notSaved')}</Caption>}
      {advert && <AdvertSummary advert={advert} unit={unit} onSelectUnit={selectUnit} />}
      {!hasText && (
        <Row gap="sm">
          <Button
            label={t('addListing.advert.paste')}
            variant="secondary"
            isSmall
            fill
            onPress={pasteAction.runAction}
          />
          {clearedText !== '' && (
            <Button
              label={t('addListing.advert.undo')}
              variant="secondary"
              isSmall
              fill
              onPress={() => setText(clearedText)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    // A shadow thickens the border without moving the content.
    activeCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    clearButton: { marginHorizontal: -SPACING.md },
    input: {
      ...TYPOGRAPHY.caption,
      minHeight: 84,
      maxHeight: 180,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
      color: colors.text,
      textAlignVertical: 'top',
    },
  }),
);
