import { memo, type ReactNode } from 'react';
import { ToolButton } from '../../ui/controls/button';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { Toolbar } from '../../ui/layout/screen';
import type { EditSheet } from './edit-sheets';
import { TOOLS, type Tool } from './tools';

interface EditToolbarProps {
  selectedTool: Tool;
  onSelectTool: (tool: Tool) => void;
  onOpenSheet: (sheet: EditSheet) => void;
}

export const EditToolbar = memo(function EditToolbar({
  selectedTool,
  onSelectTool,
  onOpenSheet,
}: EditToolbarProps): ReactNode {
  useShortcuts(Object.fromEntries(TOOLS.map((tool) => [tool.key, () => onSelectTool(tool)])));
  return (
    <Toolbar>
      {TOOLS.map((tool) => (
        <ToolButton
          key={tool.name}
          icon={tool.icon}
          label={tool.name}
          role="radio"
          checked={tool === selectedTool}
          onPress={() => onSelectTool(tool)}
        />
      ))}
      <ToolButton icon="more" label="More" onPress={() => onOpenSheet('more')} />
    </Toolbar>
  );
});
