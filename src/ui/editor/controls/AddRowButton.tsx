import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { MAX_ROW_COUNT } from '../../../music/rhythm';
import { Button, type ButtonProps } from '../../controls/Button';
import { useTranslation } from '../../text/useTranslation';
import type { SheetOpenerProps } from '../editorProps';

interface AddRowButtonProps extends SheetOpenerProps, Pick<ButtonProps, 'style'> {
  rowCount: number;
}

export function AddRowButton({
  rowCount,
  onOpenSheet,
  style,
}: AddRowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (rowCount >= MAX_ROW_COUNT) return null;
  return (
    <Button
      label={t('editor.row.add')}
      icon={Plus}
      shape="pill"
      onPress={() => onOpenSheet('addRow')}
      style={style}
    />
  );
}
