import { useState, type ReactNode } from 'react';
import { MAX_NAME_LENGTH } from '../../pattern/palette';
import { Button } from '../controls/button';
import { TextField } from '../controls/text-field';
import { Sheet, type Closable } from './sheet';

interface NameSheetProps extends Closable {
  title: string;
  action: string;
  name: string;
  /** The sheet closes only if this resolves to true. */
  onSubmit: (name: string) => Promise<boolean | undefined>;
}

export function NameSheet({ title, action, name, onSubmit, onClose }: NameSheetProps): ReactNode {
  const [inputText, setInputText] = useState(name);
  const isBlank = inputText.trim() === '';
  const submitName = async (): Promise<void> => {
    if (!isBlank && (await onSubmit(inputText))) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button grow tone="primary" label={action} disabled={isBlank} onPress={submitName} />}
    >
      <TextField
        label="Name"
        value={inputText}
        error={isBlank ? 'Give it a name.' : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onChangeText={setInputText}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
