import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { sizeOf, type Cells } from '../../pattern/cells';
import { loosePieces } from '../../pattern/edits/loose-pieces';
import { paint } from '../../pattern/edits/paint';
import { craftOf } from '../../pattern/material';
import type { Pattern } from '../../pattern/pattern';
import { createZeroGrid } from '../../pattern/template';
import { counted } from '../../pattern/wording';
import { noticeShown } from '../../state/activity/slice';
import { editTemplate } from '../../state/template/editing';
import { stepUndone } from '../../state/template/slice';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback';
import { useAppDispatch } from './store-hooks';

/** Debounce interval, because the search scans the whole grid. */
const SEARCH_DELAY_MS = 400;

interface LoosePieces {
  count: number;
  /** Null while highlighting is off. */
  marks: Cells | null;
  toggleMarks: () => void;
}

/** The pieces that would fall off after ironing; null when there are none. */
export function useLoosePieces({ cells, material }: Pattern): LoosePieces | null {
  const applies = useIsFocused() && craftOf(material).ironed;
  const [found, setFound] = useState<{ count: number; marks: Cells } | null>(null);
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (!applies) return;
    const timer = setTimeout(() => {
      const pieces = loosePieces(cells);
      setFound(
        pieces.length > 0
          ? { count: pieces.length, marks: paint(createZeroGrid(sizeOf(cells)), pieces.flat(), 1) }
          : null,
      );
    }, SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [applies, cells]);
  return (
    found && { count: found.count, marks: shown ? found.marks : null, toggleMarks: () => setShown(!shown) }
  );
}

function ConnectButton(): ReactNode {
  const dispatch = useAppDispatch();
  const connectPieces = (): void => {
    dispatch(editTemplate({ kind: 'connect' }));
    dispatch(
      noticeShown({
        tone: 'info',
        title: 'The pieces are connected',
        button: { label: 'Undo', action: stepUndone('edit') },
      }),
    );
  };
  return <Button label="Connect" onPress={connectPieces} />;
}

export function LoosePiecesBanner({ loose }: { loose: LoosePieces }): ReactNode {
  return (
    <Banner message={`${counted(loose.count, ['piece', 'pieces'])} would fall off after ironing`}>
      <Button label={loose.marks ? 'Hide' : 'Show'} onPress={loose.toggleMarks} />
      <ConnectButton />
    </Banner>
  );
}

/** Fits in the grid's caption row, so that it neither covers nor resizes the grid during editing. */
export function LoosePiecesButtons({ loose }: { loose: LoosePieces }): ReactNode {
  return (
    <>
      <Button
        tone="danger"
        label={loose.marks ? 'Hide' : `${loose.count} loose`}
        onPress={loose.toggleMarks}
      />
      <ConnectButton />
    </>
  );
}
