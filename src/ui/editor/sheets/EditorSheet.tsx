import type { ReactElement } from 'react';
import type { EditorSheetProps, SheetName } from '../editorProps';
import { DeleteDialog } from './DeleteDialog';
import { PatternListSheet } from './PatternListSheet';
import { PatternOptionsSheet } from './PatternOptionsSheet';
import { RhythmMenu } from './RhythmMenu';
import { RhythmNamePrompt } from './RhythmNamePrompt';
import { RowSheet } from './RowSheet';
import { SoundPicker } from './SoundPicker';
import { TimingSheet } from './TimingSheet';

export function EditorSheet({
  name,
  ...props
}: EditorSheetProps & { name: SheetName }): ReactElement {
  switch (name) {
    case 'menu':
      return <RhythmMenu {...props} />;
    case 'save':
    case 'rename':
      return <RhythmNamePrompt {...props} action={name} />;
    case 'delete':
      return <DeleteDialog {...props} />;
    case 'timing':
      return <TimingSheet {...props} />;
    case 'patterns':
      return <PatternListSheet {...props} />;
    case 'patternOptions':
      return <PatternOptionsSheet {...props} />;
    case 'row':
      return <RowSheet {...props} />;
    case 'changeSound':
    case 'addRow':
      return <SoundPicker {...props} addsRow={name === 'addRow'} />;
  }
}
