import { SystemSheet } from './SystemSheet';

interface PhotoPickerSheetProps {
  title: string;
  onClose: (file: File | null) => void;
}

export function PhotoPickerSheet({ title, onClose }: PhotoPickerSheetProps) {
  return (
    <SystemSheet title={title} closeLabel="Cancel" onClose={() => onClose(null)}>
      <label className="system-row">
        Choose a file
        <input
          type="file"
          accept="image/*"
          onChange={event => onClose(event.target.files?.[0] ?? null)}
        />
      </label>
    </SystemSheet>
  );
}
