import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { is } from 'valibot';
import { MAX_NAME_LENGTH, nameSchema } from '../../formats/fieldSchemas';
import { TextField } from '../controls/TextField';
import type { NamePrompt } from '../overlay/NamePrompt';
import { FormSheet } from './FormSheet';

/** Unlike `NamePrompt`, it asks before it discards a typed name. */
export function SongNamePrompt({
  initialName = '',
  onSubmit,
  ...sheetProps
}: ComponentProps<typeof NamePrompt>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();
  const name = text.trim();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitName(): void {
    if (is(nameSchema, name)) onSubmit(name);
    else setError(t('common.name.invalid', { max: MAX_NAME_LENGTH }));
  }

  return (
    <FormSheet {...sheetProps} hasChanges={name !== initialName} onConfirm={submitName}>
      <TextField
        label={t('common.name.label')}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
