import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface SuggestionRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** The part of `title` that equals this is emphasized. */
  typedText?: string;
  isAccented?: boolean;
  onPress(): void;
}

function renderTitle(title: string, typedText: string): ReactNode {
  const start = title.toLowerCase().indexOf(typedText.toLowerCase());
  if (typedText === '' || start === -1) return title;
  const end = start + typedText.length;
  return (
    <>
      {title.slice(0, start)}
      <Text weight="bold">{title.slice(start, end)}</Text>
      {title.slice(end)}
    </>
  );
}

export function SuggestionRow({
  icon: Icon,
  title,
  detail,
  typedText = '',
  isAccented,
  onPress,
}: SuggestionRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={[styles.iconFrame, { backgroundColor: isAccented ? colors.primaryContainer : colors.surface }]}>
        <Icon size={20} color={isAccented ? colors.primary : colors.text} />
      </View>
      <Column fill>
        <Text weight={isAccented ? 'bold' : 'medium'}>{renderTitle(title, typedText)}</Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  iconFrame: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
