import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ROW_COUNT } from '../../../music/rhythm';
import { Button } from '../../controls/Button';
import type { SheetOpenerProps } from '../editorProps';

export function AddRowButton({
  rowCount,
  onOpenSheet,
}: SheetOpenerProps & { rowCount: number }): ReactElement | null {
  const { t } = useTranslation();
  if (rowCount >= MAX_ROW_COUNT) return null;
  return (
    <Button
      label={t('editor.row.add')}
      icon={Plus}
      shape="pill"
      onPress={() => onOpenSheet('addRow')}
    />
  );
}
