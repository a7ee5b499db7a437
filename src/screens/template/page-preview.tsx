import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { getErrorMessage } from '../../state/activity/task';
import { drawPagePreview } from '../../state/output/page-preview';
import { selectPrintOptions } from '../../state/output/printing';
import { Pager } from '../../ui/controls/pager';
import { Banner, LoadingIndicator } from '../../ui/feedback';
import { Column } from '../../ui/layout/stack';
import { TOUCH_TARGET } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import type { TemplateProps } from '../shared/with-template';

const HEIGHT_FRACTION = 0.38;
const WIDEST_PAPER = 8.5 / 11;

export function PagePreview({ template }: TemplateProps): ReactNode {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectPrintOptions);
  const height = Math.round(HEIGHT_FRACTION * useWindowDimensions().height);
  const [index, setIndex] = useState(0);
  const [pageCount, setPageCount] = useState(0);
  const [drawn, setDrawn] = useState<{ uri?: string; error?: string }>({});

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const widthPx = height * WIDEST_PAPER * Math.max(2, PixelRatio.get());
    dispatch(
      drawPagePreview({ pattern: template, options, index, widthPx, signal, onPageCount: setPageCount }),
    ).then(
      (uri) => signal.aborted || setDrawn({ uri }),
      (error) => signal.aborted || setDrawn({ error: getErrorMessage(error) }),
    );
    return () => abortController.abort();
  }, [dispatch, template, options, index, height]);

  if (drawn.error) return <Banner message={drawn.error} />;
  return (
    <Column style={{ height: height + TOUCH_TARGET, alignItems: 'center' }}>
      {drawn.uri ? (
        <Image
          accessibilityLabel="Preview of the page"
          source={drawn.uri}
          cachePolicy="none"
          contentFit="contain"
          style={{ width: '100%', height }}
        />
      ) : (
        <LoadingIndicator label="Laying out the pages" />
      )}
      {pageCount > 0 && (
        <Pager noun="page" index={Math.min(index, pageCount - 1)} count={pageCount} onChange={setIndex} />
      )}
    </Column>
  );
}
