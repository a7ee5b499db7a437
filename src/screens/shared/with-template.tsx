import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Template } from '../../pattern/template';
import { selectTemplate } from '../../state/template/selectors';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback';
import { Screen } from '../../ui/layout/screen';
import { goBack } from './navigation';
import { useFocusedSelector } from './store-hooks';

export interface TemplateProps {
  template: Template;
}

/** Passes `Content` the open template, or renders an empty state if the route is opened without one. */
export function withTemplate(Content: ComponentType<TemplateProps>): ComponentType {
  return function TemplateGate(): ReactNode {
    const template = useFocusedSelector(selectTemplate);
    if (template) return <Content key={template.createdAt} template={template} />;
    return (
      <Screen title="Template" onBack={goBack}>
        <EmptyState
          icon="grid"
          title="No template is open"
          message="Create one from a picture, or open one that you have saved."
        >
          <Button tone="primary" label="Go to the Workspace" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  };
}
