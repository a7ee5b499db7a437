import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EMPTY } from '../../pattern/cells';
import { codeAndName } from '../../pattern/palette';
import { cellsOfTask, countLeft, runsIn, type Run, type Task } from '../../pattern/progress';
import { withThousands } from '../../pattern/wording';
import { selectLabels } from '../../state/template/selectors';
import { CheckMark } from '../../ui/controls/toggle';
import { Touchable } from '../../ui/controls/touchable';
import { Column, Row } from '../../ui/layout/stack';
import { Swatch } from '../../ui/swatch';
import { Hint, Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { RADIUS, SPACE, useTheme } from '../../ui/theme';
import { useAppSelector } from '../shared/store-hooks';
import type { TemplateProps } from '../shared/with-template';
import type { Build } from './use-build';

interface StepProps extends TemplateProps {
  build: Build;
  step: Task;
}

function describeRemaining({ remainingCount, totalCount }: Build): string {
  return remainingCount === 0
    ? `All ${withThousands(totalCount)} placed`
    : `${withThousands(remainingCount)} left`;
}

export function ColorStep({ template, build, step }: StepProps): ReactNode {
  const labels = useAppSelector(selectLabels);
  if (step.color === null) return null;
  const color = template.colors[step.color];
  return (
    <Row gap="m" role="status" aria-label="Step">
      <Swatch size={64} color={color} label={labels[step.color]} />
      <Column grow>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.15}>
          {codeAndName(color)}
        </Text>
        <Hint
          maxFontSizeMultiplier={1.15}
        >{`Colour ${build.position.step + 1} of ${build.steps.length}`}</Hint>
      </Column>
      <Text variant="title" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {describeRemaining(build)}
      </Text>
    </Row>
  );
}

export function RowStep({ template: { cells, colors, done }, build, step }: StepProps): ReactNode {
  const theme = useTheme();
  const labels = useAppSelector(selectLabels);
  const renderRun = (run: Run): ReactNode => {
    const { x, width } = run.area;
    if (run.color === EMPTY)
      return (
        <Hint key={x} style={styles.gap}>
          Skip {width}
        </Hint>
      );
    const color = colors[run.color];
    const name = color.name || color.code;
    const isDone = countLeft(done, cellsOfTask(cells, run)) === 0;
    const tone = isDone ? 'secondaryText' : 'text';
    return (
      <Touchable
        key={x}
        role="checkbox"
        label={`${width} ${name}`}
        checked={isDone}
        onPress={() => build.toggleTask(run)}
        style={[styles.run, { backgroundColor: theme.control }]}
      >
        <Text variant="heading" tone={tone}>
          {width}
        </Text>
        {isDone ? <CheckMark on /> : <Swatch size={26} color={color} label={labels[run.color]} />}
        <Hint tone={tone}>{name}</Hint>
      </Touchable>
    );
  };
  return (
    <Column grow gap="xs">
      <Text
        role="status"
        aria-label="Step"
        variant="heading"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.title}
      >{`Row ${step.area.y + 1} · ${describeRemaining(build)}`}</Text>
      <ScrollView key={step.area.y} contentContainerStyle={styles.runs}>
        {runsIn(cells, step.area).map(renderRun)}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0 },
  runs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  run: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s - 2,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS,
  },
  gap: { paddingHorizontal: SPACE.xs },
});
