import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { Button } from '../../ui/controls/button';
import { DARK, RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

const TOAST_BY_TONE = { success: toast.success, error: toast.error, info: toast.info };
const DURATION_MS = { success: 2500, error: 7000, info: 6000 };

/** Offset that keeps toasts from covering the Back button. */
const BELOW_HEADER = TOUCH_TARGET + SPACE.m;

const TOAST_STYLES = {
  toastContainerStyle: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  style: { backgroundColor: DARK.control, borderRadius: RADIUS, padding: SPACE.m },
  titleStyle: { ...TYPE.strong, color: DARK.text, fontWeight: 'normal' },
  descriptionStyle: { ...TYPE.small, color: DARK.text },
} as const;

export function Toasts(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.activity.notice);
  useEffect(() => {
    if (!notice) return;
    const { tone, title, detail, button } = notice;
    const runButtonAction = (): void => {
      if (button) dispatch(button.action);
      toast.dismiss(id);
    };
    const id = TOAST_BY_TONE[tone](title, {
      description: detail,
      duration: DURATION_MS[tone],
      important: tone === 'error',
      action: button && <Button tone="white" label={button.label} onPress={runButtonAction} />,
    });
  }, [dispatch, notice]);
  return (
    <Toaster
      theme="dark"
      visibleToasts={1}
      offset={useSafeAreaInsets().top + BELOW_HEADER}
      toastOptions={TOAST_STYLES}
    />
  );
}
