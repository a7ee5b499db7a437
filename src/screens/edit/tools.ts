export const TOOLS = [
  { name: 'Pencil', icon: 'edit', key: 'b', hint: 'One finger draws, two move' },
  { name: 'Eraser', icon: 'eraser', key: 'e', hint: 'One finger erases, two move' },
  { name: 'Fill', icon: 'fill', key: 'g', hint: 'Tap an area to fill it' },
  { name: 'Pick', icon: 'eyedropper', key: 'i', hint: 'Tap a cell to take its colour' },
  { name: 'Move', icon: 'move', key: 'h', hint: 'Drag to look around' },
] as const;

export type Tool = (typeof TOOLS)[number];
