import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { askForCamera, isCameraDenied, keepAssets, pickAssets } from '../../services/files/filePicker';
import { client } from '../../store/client';
import { showDone, showError } from '../../utils/toasts';
import Notice from '../common/Notice';
import OptionRow from '../common/OptionRow';
import Sheet from '../common/Sheet';

const SETTINGS = { title: 'Settings', onPress: () => Linking.openSettings() };

/** Offers Camera, Photos and Files. `onPicked` gets up to `limit` of `{ key, mime }`, kept on this device and not yet sent. */
export default function FileSourceSheet({ visible, title, limit = 1, onClose, onPicked }) {
  const [isDenied, setIsDenied] = useState(false);
  const chosen = useRef(null);

  useEffect(() => {
    if (visible) isCameraDenied().then(setIsDenied, showError);
  }, [visible]);

  async function choose(source) {
    if (source === 'camera' && !(await askForCamera())) return setIsDenied(true);
    chosen.current = source;
    onClose();
  }

  async function pick() {
    const source = chosen.current;
    chosen.current = null;
    if (!source) return;
    const assets = await pickAssets(source, limit);
    if (assets.length > 2) showDone(`Preparing ${assets.length} pages…`);
    const { files, refused } = await keepAssets(client.workspace, assets, limit);
    if (refused) showError(refused);
    if (files.length > 0) await onPicked(files);
  }

  const option = (source, label, icon, detail) => (
    <OptionRow
      role="button"
      aria-label={label}
      {...{ label, icon, detail }}
      onPress={() => choose(source).catch(showError)}
    />
  );
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={() => pick().catch(showError)}>
      {isDenied ? (
        <Notice
          tone="amber"
          icon="camera-off-outline"
          text="The camera is off for this app. Use Photos or Files instead."
          action={SETTINGS}
        />
      ) : (
        option('camera', 'Camera', 'camera-outline', 'Take a picture now')
      )}
      {option('photos', 'Photos', 'image-multiple-outline', 'Pictures on this device')}
      {option('files', 'Files', 'folder-outline', 'PDF, JPEG, PNG or HEIC, up to 20 MB')}
    </Sheet>
  );
}
