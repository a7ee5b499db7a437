import { useEffect, useState, type ReactNode } from 'react';
import { answerQuestion } from '../../state/activity/questions';
import { cancelTask } from '../../state/activity/task';
import { Button } from '../../ui/controls/button';
import { ProgressBar, LoadingIndicator } from '../../ui/feedback';
import { Overlay } from '../../ui/layout/overlay';
import { Sheet } from '../../ui/layout/sheet';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useTheme } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

/** Tasks shorter than this show no dialog, to avoid flicker. */
const BUSY_DELAY_MS = 200;

function DelayedBusyDialog({ label, progress }: { label: string; progress: number | null }): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), BUSY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  const cancel = (): void => dispatch(cancelTask());
  return (
    <Overlay label={label} onClose={cancel} closesOnTapOutside={false} scrim={theme.scrim} align="center">
      <Column
        gap="m"
        pad="l"
        style={{ width: 280, borderRadius: 2 * RADIUS, backgroundColor: theme.surface }}
      >
        <LoadingIndicator label={label} />
        <ProgressBar label={label} percent={Math.round(100 * (progress ?? 0))} />
        <Button label="Cancel" onPress={cancel} />
      </Column>
    </Overlay>
  );
}

export function BusyDialog(): ReactNode {
  const busy = useAppSelector((state) => state.activity.busy);
  return busy && <DelayedBusyDialog {...busy} />;
}

export function QuestionDialog(): ReactNode {
  const dispatch = useAppDispatch();
  const question = useAppSelector((state) => state.activity.question);
  if (!question) return null;
  const dismiss = (): void => dispatch(answerQuestion(null));
  const buttons = (
    <Column grow gap="s">
      {question.choices.map(({ id, label, tone }) => (
        <Button key={id} label={label} tone={tone} onPress={() => dispatch(answerQuestion(id))} />
      ))}
      <Button label={question.choices.length > 0 ? 'Cancel' : 'OK'} onPress={dismiss} />
    </Column>
  );
  return (
    <Sheet title={question.title} onClose={dismiss} footer={buttons}>
      <Text selectable style={{ paddingHorizontal: SPACE.xs }}>
        {question.message}
      </Text>
    </Sheet>
  );
}
