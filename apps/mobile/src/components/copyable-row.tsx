import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device-context';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Caption, Text } from '../ui/text';
import { COMPACT_MAX_FONT_SCALE } from '../ui/tokens';
import { useSuccessToast, useToastAction } from './actions/use-toast-action';

interface CopyableRowProps {
  label: string;
  value: string;
  /** `value` as M-Pesa's fields accept it, without spaces or a currency. */
  copiedText?: string;
}

export function CopyableRow({ label, value, copiedText = value }: CopyableRowProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showSuccess = useSuccessToast();
  const copyAction = useToastAction(async () => {
    await device.copyText(copiedText);
    showSuccess((t) => t('common.copied', { label }));
  });
  return (
    <Row gap="md">
      <Column fill>
        <Caption>{label}</Caption>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon={CopyIcon}
        label={t('common.copy', { label: label.toLowerCase() })}
        onPress={copyAction.runAction}
      />
    </Row>
  );
}
