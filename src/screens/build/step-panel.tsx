import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { isFinished, progressOf } from '../../pattern/progress';
import { BUILD_ORDERS } from '../../pattern/template';
import { capitalized } from '../../pattern/wording';
import { offerToDeductStock, selectCanDeductStock } from '../../state/template/editing';
import { Button, IconButton } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/segmented';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { Column, Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { goBackToTemplate } from '../shared/navigation';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import type { TemplateProps } from '../shared/with-template';
import { ColorStep, RowStep } from './steps';
import type { Build } from './use-build';

const STEP_NAMES = { color: 'colour', row: 'row' };
const COLOR_STEP_HEIGHT = 72;
const ROW_STEP_HEIGHT_FRACTION = 0.3;

function MainButton({ template, build }: TemplateProps & { build: Build }): ReactNode {
  const dispatch = useAppDispatch();
  const canDeduct = useAppSelector(selectCanDeductStock);
  const buttonProps = { grow: true, tone: 'primary', icon: 'check' } as const;
  if (canDeduct)
    return (
      <Button
        {...buttonProps}
        label="Finished! Deduct stock"
        onPress={() => dispatch(offerToDeductStock())}
      />
    );
  if (isFinished(progressOf(template)))
    return <Button {...buttonProps} label="Finished!" onPress={goBackToTemplate} />;
  return (
    <Button
      {...buttonProps}
      label={build.remainingCount > 0 ? `${capitalized(STEP_NAMES[build.position.order])} done` : 'Go on'}
      onPress={build.finishStep}
    />
  );
}

export function StepPanel({ template, build }: TemplateProps & { build: Build }): ReactNode {
  const { position, steps, step, remainingCount, setPosition } = build;
  const isWide = useIsWide();
  const { height: windowHeight } = useWindowDimensions();
  // A fixed height prevents the grid from resizing between steps.
  const stepHeight = position.order === 'color' ? COLOR_STEP_HEIGHT : ROW_STEP_HEIGHT_FRACTION * windowHeight;
  const noun = STEP_NAMES[position.order];
  const moveStep = (delta: number): unknown =>
    steps[position.step + delta] && setPosition({ step: position.step + delta });
  useShortcuts({ PageUp: () => moveStep(-1), PageDown: () => moveStep(1), d: build.finishStep });
  const Step = position.order === 'color' ? ColorStep : RowStep;
  return (
    <Column gap="s" pad="s" grow={isWide} style={{ backgroundColor: useTheme().surface }}>
      <Segmented
        label="Order"
        choices={BUILD_ORDERS}
        getLabel={(order) => `By ${STEP_NAMES[order]}`}
        value={position.order}
        onChange={(order) => build.resumeBuild({ order })}
      />
      <Column grow={isWide} style={!isWide && { height: stepHeight, justifyContent: 'center' }}>
        {step ? (
          <Step template={template} build={build} step={step} />
        ) : (
          <Text tone="secondaryText" centered>
            Nothing goes here.
          </Text>
        )}
      </Column>
      <Row gap="s" style={styles.buttons}>
        <IconButton
          icon="previous"
          label={`Previous ${noun}`}
          disabled={position.step === 0}
          onPress={() => moveStep(-1)}
        />
        {step && remainingCount === 0 && <Button label="Untick" onPress={() => build.toggleTask(step)} />}
        <MainButton template={template} build={build} />
        <IconButton
          icon="next"
          label={`Next ${noun}`}
          disabled={position.step >= steps.length - 1}
          onPress={() => moveStep(1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { height: 60, alignItems: 'stretch' },
});
