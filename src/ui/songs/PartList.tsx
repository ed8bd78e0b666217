import { useCallback, useState, type ReactElement } from 'react';
import { getOrderedParts, type Song } from '../../music/song';
import { movePart } from '../../state/songs/partCommands';
import { useAppDispatch } from '../storeHooks';
import { PartDialogs, type PartDialog } from './PartDialogs';
import { PartRow } from './PartRow';
import { ReorderableList, type ReorderableRowProps } from './ReorderableList';

interface PartListProps {
  song: Song;
  selectedPartId: string | null;
  /** Must keep its identity. */
  onSelectPart(partId: string): void;
}

export function PartList({ song, selectedPartId, onSelectPart }: PartListProps): ReactElement {
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<PartDialog | null>(null);
  const songId = song.id;

  const renderRow = useCallback(
    (props: ReorderableRowProps) => (
      <PartRow
        {...props}
        songId={songId}
        isSelected={props.id === selectedPartId}
        onSelect={onSelectPart}
        onOpenDialog={setDialog}
      />
    ),
    [onSelectPart, selectedPartId, songId],
  );

  return (
    <>
      <ReorderableList
        ids={getOrderedParts(song).map(({ id }) => id)}
        currentId={selectedPartId}
        renderRow={renderRow}
        onMove={(partId, index) => dispatch(movePart(songId, partId, index))}
      />
      {dialog && <PartDialogs song={song} dialog={dialog} onDialogChange={setDialog} />}
    </>
  );
}
