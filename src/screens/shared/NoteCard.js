import { useState } from 'react';

import { ListCard, ListRow, NoteDialog } from '../../components';

export function NoteCard({ title, placeholder, note, onSave }) {
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="note-text-outline"
          title={title}
          description={note || placeholder}
          trailingIcon={note ? 'pencil-outline' : 'plus'}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <NoteDialog
          title={title}
          placeholder={placeholder}
          note={note}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
