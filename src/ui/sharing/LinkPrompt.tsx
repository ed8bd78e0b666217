import { useState, type ReactElement } from 'react';
import { TextField } from '../controls/TextField';
import { Sheet } from '../overlay/Sheet';
import { SheetActions } from '../overlay/SheetActions';
import { useTranslation } from '../text/useTranslation';

interface LinkPromptProps {
  onSubmit(text: string): void;
  onCancel(): void;
}

export function LinkPrompt({ onSubmit, onCancel }: LinkPromptProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const submitText = (): void => onSubmit(text);
  return (
    <Sheet
      title={t('sharing.section.openLink')}
      onClose={onCancel}
      footer={
        <SheetActions
          confirmLabel={t('sharing.paste.open')}
          onConfirm={submitText}
          onCancel={onCancel}
        />
      }
    >
      <TextField
        label={t('sharing.paste.label')}
        inputMode="url"
        autoCapitalize="none"
        autoFocus
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
