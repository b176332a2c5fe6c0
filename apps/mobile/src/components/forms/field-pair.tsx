import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';

/** Two fields side by side, or one above the other when the text is large. */
export function FieldPair({ children: [first, second] }: { children: [ReactElement, ReactElement] }): ReactElement {
  const fieldStyle = { flexGrow: 1, flexBasis: 130 * useWindowDimensions().fontScale };
  return (
    <Row gap="md" align="flex-start" wrap>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </Row>
  );
}
