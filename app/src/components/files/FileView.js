import { PDF } from '#rules/files';
import { useStoredFile } from '../../store/fileHooks';
import Pending from '../common/Pending';
import PdfView from './PdfView';
import PictureView from './PictureView';

/** Fills its parent with a stored file. */
export default function FileView({ fileKey, title }) {
  const { data: file, error, refetch } = useStoredFile(fileKey);
  if (!file) return <Pending error={error} refetch={refetch} />;
  const Viewer = file.mime === PDF ? PdfView : PictureView;
  return <Viewer key={fileKey} fileKey={fileKey} uri={file.uri} title={title} />;
}
