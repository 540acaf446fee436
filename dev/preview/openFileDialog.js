import { createRoot } from 'react-dom/client';
import { SAMPLE_FILES } from '../samples/sampleFiles';

function FileDialog({ today, onClose }) {
  async function readChosenFile(event) {
    const [file] = event.target.files;
    onClose({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  }

  return (
    <dialog
      className="file-dialog"
      aria-label="Files"
      ref={(dialog) => dialog?.showModal()}
      onClose={() => onClose(null)}
    >
      <h2>Files</h2>
      {SAMPLE_FILES.map(({ name, description, createBytes }) => (
        <button key={name} onClick={() => onClose({ name, bytes: createBytes(today) })}>
          {name}
          <small>{description}</small>
        </button>
      ))}
      <label>
        Browse…
        <input type="file" accept=".xlsx,.xls" hidden onChange={readChosenFile} />
      </label>
      <button onClick={() => onClose(null)}>Cancel</button>
    </dialog>
  );
}

/** Stands in for the system file picker. Resolves to `{ name, bytes }`, or to null on cancel. */
export function openFileDialog(today) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise((resolve) => {
    function closeDialog(file) {
      root.unmount();
      container.remove();
      resolve(file);
    }
    root.render(<FileDialog today={today} onClose={closeDialog} />);
  });
}
