import DocumentEditorScreen from '../screens/documents/DocumentEditorScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import DocumentViewerScreen from '../screens/documents/DocumentViewerScreen';
import FileViewerScreen from '../screens/documents/FileViewerScreen';
import ExpirationsScreen from '../screens/expirations/ExpirationsScreen';
import NotificationSettingsScreen from '../screens/expirations/NotificationSettingsScreen';

export const documentScreens = [
  { name: 'Documents', path: 'documents', component: DocumentsScreen, tab: { icon: 'file-document' } },
  { name: 'DocumentEditor', path: 'edit-document', component: DocumentEditorScreen },
  { name: 'DocumentViewer', path: 'documents/:id', component: DocumentViewerScreen },
  { name: 'FileViewer', path: 'files/:fileKey', component: FileViewerScreen },
  { name: 'Expirations', path: 'expirations', component: ExpirationsScreen },
  { name: 'NotificationSettings', path: 'notifications', component: NotificationSettingsScreen },
];
