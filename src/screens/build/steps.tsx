import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EMPTY } from '../../pattern/cells';
import { codeAndName } from '../../pattern/palette';
import { cellsOfTask, countLeft, runsIn, type Task } from '../../pattern/progress';
import { withThousands } from '../../pattern/wording';
import { selectLabels } from '../../state/template/selectors';
import { Column, Row } from '../../ui/layout/stack';
import { Swatch } from '../../ui/swatch';
import { Hint, Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useAppSelector } from '../shared/store-hooks';
import type { TemplateProps } from '../shared/with-template';
import { RunChip } from './run-chip';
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
  const labels = useAppSelector(selectLabels);
  const runs = useMemo(
    () => runsIn(cells, step.area).map((run) => ({ colorIndex: run.color, points: cellsOfTask(cells, run) })),
    [cells, step.area],
  );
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
        {runs.map(({ colorIndex, points }, index) =>
          colorIndex === EMPTY ? (
            <Hint key={index} style={styles.gap}>
              Skip {points.length}
            </Hint>
          ) : (
            <RunChip
              key={index}
              points={points}
              color={colors[colorIndex]}
              label={labels[colorIndex]}
              isDone={countLeft(done, points) === 0}
            />
          ),
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0 },
  runs: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  gap: { paddingHorizontal: SPACE.xs },
});
