// Renames, moves or deletes something saved.
import { fitLabel, labelProblem } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Inline } from '../../components/Stack';
import { SmallPrint, Text } from '../../components/Text';
import {
  renameSaved,
  type SavedItem,
  type SavedListName,
} from '../../stores/saved';

export interface Editing {
  list: SavedListName;
  item: SavedItem;
  label: string;
  /** Present for a place. Takes the name typed so far. */
  onMove?: (label: string) => void;
}

export function EditSavedDialog({
  list,
  item,
  label,
  onMove,
  onDelete,
  onClose,
}: Editing & { onDelete: () => void; onClose: () => void }): ReactElement {
  const [name, setName] = useState(fitLabel(label));
  const problem = labelProblem(name);
  const rename = (): void => {
    if (problem) return;
    renameSaved(list, item, name);
    onClose();
  };
  const remove = (): void => {
    onDelete();
    onClose();
  };
  const move = (): void => {
    rename();
    onMove?.(name.trim());
  };
  return (
    <Dialog title={`Edit ${label}`} onClose={onClose} holdsTypedText>
      <SmallPrint>Name</SmallPrint>
      <Field
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={rename}
        enterKeyHint="done"
      />
      {problem ? (
        <Text variant="tag" tone="bad" role="alert">
          {problem}
        </Text>
      ) : null}
      <Button label="Save" disabled={!!problem} onPress={rename} />
      <Inline wrap>
        {onMove && (
          <Button
            grow
            kind="secondary"
            icon="pin"
            label="Change place"
            disabled={!!problem}
            onPress={move}
          />
        )}
        <Button
          grow
          kind="destructive"
          icon="bin"
          label="Delete"
          onPress={remove}
        />
      </Inline>
    </Dialog>
  );
}
