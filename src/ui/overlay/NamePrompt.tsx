import { useState, type ReactElement } from 'react';
import { safeParse } from 'valibot';
import { MAX_NAME_LENGTH, nameSchema } from '../../formats/fieldSchemas';
import { TextField } from '../controls/TextField';
import { useTranslation } from '../text/useTranslation';
import { FormSheet } from './FormSheet';

interface NamePromptProps {
  title: string;
  initialName?: string;
  confirmLabel: string;
  /** Receives a trimmed, valid name. */
  onSubmit(name: string): void;
  onCancel(): void;
}

export function NamePrompt({
  initialName = '',
  onSubmit,
  ...sheetProps
}: NamePromptProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = safeParse(nameSchema, text);

  function submitName(): void {
    setHasSubmitted(true);
    if (result.success) onSubmit(result.output);
  }

  return (
    <FormSheet {...sheetProps} hasChanges={text.trim() !== initialName} onConfirm={submitName}>
      <TextField
        label={t('common.name.label')}
        defaultValue={initialName}
        error={
          hasSubmitted && !result.success
            ? t('common.name.invalid', { max: MAX_NAME_LENGTH })
            : undefined
        }
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
