import { useEffect, useMemo, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';
import { AndroidWidgetPanel } from '../widgets/AndroidWidgetPanel';
import { createPreviewClock, readPreviewOptions } from './previewOptions';

function Controls({ options, onChange, onShare }) {
  function getInputProps(name) {
    return {
      value: options[name],
      onChange: (event) => onChange({ ...options, [name]: event.target.value || options[name] }),
    };
  }

  return (
    <div className="controls">
      <h1>Blockbell</h1>
      <label>
        Date <input type="date" {...getInputProps('date')} />
      </label>
      <label>
        Time <input type="time" {...getInputProps('time')} />
      </label>
      <label>
        Language
        <select {...getInputProps('language')}>
          <option value="en">English</option>
          <option value="ko">한국어</option>
        </select>
      </label>
      <label>
        Ad
        <select {...getInputProps('ad')}>
          <option value="on">Loads</option>
          <option value="off">None</option>
        </select>
      </label>
      <button onClick={onShare}>Share a file to the app</button>
    </div>
  );
}

/** The app in a phone-sized iframe, with its controls and the live Android widgets beside it. */
export function Workbench() {
  const scheme = useColorScheme();
  const frameRef = useRef(null);
  const [options, setOptions] = useState(readPreviewOptions);
  const [widgetData, setWidgetData] = useState({ timetable: null, language: options.language });
  const clock = useMemo(() => createPreviewClock(options), [options]);

  useEffect(() => {
    function receiveWidgetData(event) {
      if (event.source === frameRef.current.contentWindow && event.data.widgetData)
        setWidgetData(event.data.widgetData);
    }
    window.addEventListener('message', receiveWidgetData);
    return () => window.removeEventListener('message', receiveWidgetData);
  }, []);

  async function shareFile() {
    const { filePicker, shareIntake } = frameRef.current.contentWindow.previewServices;
    const file = await filePicker.pickFile();
    if (file) shareIntake.shareFile(file);
  }

  function openUrl(url) {
    frameRef.current.contentWindow.previewServices.linking.openUrl(url);
  }

  return (
    <div className="workbench">
      <Controls options={options} onChange={setOptions} onShare={shareFile} />
      <iframe ref={frameRef} title="Phone" width={390} height={844} src={`/?${new URLSearchParams(options)}`} />
      <section aria-label="Android widgets">
        <AndroidWidgetPanel widgetData={widgetData} now={clock.getNow()} scheme={scheme} onOpenUrl={openUrl} />
      </section>
    </div>
  );
}
