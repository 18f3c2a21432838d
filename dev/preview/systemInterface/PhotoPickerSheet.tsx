import { SystemSheet } from './SystemSheet';

interface PhotoPickerSheetProps {
  title: string;
  isMultiple: boolean;
  onClose: (files: File[]) => void;
}

export function PhotoPickerSheet({ title, isMultiple, onClose }: PhotoPickerSheetProps) {
  return (
    <SystemSheet title={title} closeLabel="Cancel" onClose={() => onClose([])}>
      <label className="system-row">
        Choose a file
        <input
          type="file"
          accept="image/*"
          multiple={isMultiple}
          onChange={event => onClose(Array.from(event.target.files ?? []))}
        />
      </label>
    </SystemSheet>
  );
}
