import type { ReactNode } from 'react';
import { capitalized } from '../../pattern/wording';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { IconButton } from './button';

interface PagerProps {
  noun: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
}

export function Pager({ noun, index, count, onChange }: PagerProps): ReactNode {
  return (
    <Row style={{ flexShrink: 1 }}>
      <IconButton
        icon="previous"
        label={`Previous ${noun}`}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text
        variant="strong"
        centered
        maxFontSizeMultiplier={1.1}
      >{`${capitalized(noun)} ${index + 1} of ${count}`}</Text>
      <IconButton
        icon="next"
        label={`Next ${noun}`}
        disabled={index >= count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
