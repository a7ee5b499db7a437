import type { ReactNode } from 'react';
import { craftOf } from '../../pattern/material';
import { templateChanged } from '../../state/template/slice';
import { IconButton } from '../../ui/controls/button';
import { Toolbar } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stack';
import { StyleChoice } from '../shared/option-rows';
import { useAppDispatch } from '../shared/store-hooks';
import { useSetting } from '../shared/use-setting';
import type { TemplateProps } from '../shared/with-template';

export function ViewBar({ template, onMaterial }: TemplateProps & { onMaterial: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const grid = useSetting('showGrid');
  const { board, onCloth } = craftOf(template.material);
  return (
    <Toolbar>
      <Column grow>
        <StyleChoice value={template.style} onChange={(style) => dispatch(templateChanged({ style }))} />
      </Column>
      <IconButton
        icon="grid"
        label="Grid lines"
        role="switch"
        checked={grid.value}
        onPress={() => grid.onChange(!grid.value)}
      />
      {(board || onCloth) && <IconButton icon="ruler" label="Real size" onPress={onMaterial} />}
    </Toolbar>
  );
}
