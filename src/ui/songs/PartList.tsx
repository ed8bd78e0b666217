import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import type { Song } from '../../music/song';
import { movePart } from '../../state/songs/partCommands';
import { selectOrderedPartIds } from '../../state/songs/songSelectors';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { PartDialogs, type PartDialog } from './PartDialogs';
import { PartRow } from './PartRow';
import { ReorderableList, type ReorderableRowProps } from './ReorderableList';

interface PartListProps {
  song: Song;
  selectedPartId: string | null;
  onSelectPart(partId: string): void;
}

export function PartList({ song, selectedPartId, onSelectPart }: PartListProps): ReactElement {
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<PartDialog | null>(null);
  const songId = song.id;
  const partIds = useAppSelector((state) => selectOrderedPartIds(state, songId), shallowEqual);

  const renderRow = (props: ReorderableRowProps): ReactElement => (
    <PartRow
      {...props}
      songId={songId}
      isSelected={props.id === selectedPartId}
      onSelect={onSelectPart}
      onOpenDialog={setDialog}
    />
  );

  return (
    <>
      <ReorderableList
        ids={partIds}
        currentId={selectedPartId}
        renderRow={renderRow}
        onMove={(partId, index) => dispatch(movePart(songId, partId, index))}
      />
      {dialog && <PartDialogs song={song} dialog={dialog} onDialogChange={setDialog} />}
    </>
  );
}
