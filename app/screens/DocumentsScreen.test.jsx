import { fireEvent, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documentFile } from '../services/files';
import { storedFileUri } from '../services/fileStore';
import { endSession } from '../services/session';
import { aSite } from '../testing/fixtures';
import { press, type } from '../testing/interact';
import { renderScreen, settle } from '../testing/renderScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => ({ __esModule: true, default: 'Pdf' }));

const MANUAL = {
  id: 'doc-1',
  siteId: 'site-1',
  category: 'manual',
  title: '../Inverter manual',
  fileUrl: '/documents/doc-1/file',
  mime: 'application/pdf',
  uploadedAt: '2026-03-04T12:00:00.000Z',
};

const download = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => {
  jest.clearAllMocks();
  download.mockImplementation(async (_url, target) => target.write('%PDF'));
});

const openList = (routes) =>
  renderScreen(DocumentsScreen, {
    params: { siteId: 'site-1' },
    routes: { 'GET /documents': [MANUAL], ...routes },
  });

const openViewer = (routes) =>
  renderScreen(DocumentViewerScreen, {
    params: { documentId: 'doc-1' },
    routes: { 'GET /documents/doc-1': MANUAL, ...routes },
  });

beforeEach(() => jest.useFakeTimers());

test('a viewer sees the empty state, and no way to upload', async () => {
  await openList({ 'GET /documents': [], 'GET /sites': [aSite({ role: 'viewer' })] });
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add document' })).toBeNull();
});

test('a picked file is renamed, uploaded and then listed', async () => {
  const { server } = await openList({ 'GET /documents': [] });
  server.routes['POST /documents'] = () => (server.routes['GET /documents'] = [MANUAL]);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a', name: 'scan1.pdf', size: 9 }],
  });
  await press('Add document');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('scan1');
  await type('Title', 'Lease');
  await press('Cancel');
  await press('Keep editing');
  await press('Upload');
  expect(Object.fromEntries(server.callsTo('POST /documents')[0].body)).toMatchObject({
    title: 'Lease',
    category: 'contract',
    siteId: 'site-1',
  });
  expect(screen.getByText('Manual · 4 Mar 2026')).toBeOnTheScreen();
});

test('a tap opens a document, and a long press shares it under a safe name', async () => {
  const { navigation } = await openList();
  await settle(() => fireEvent(screen.getByText(MANUAL.title), 'longPress'));
  expect(download.mock.calls[0][0]).toBe('http://server.test/documents/doc-1/file');
  expect(download.mock.calls[0][2].headers).toEqual({ Authorization: 'Bearer session-token' });
  expect(decodeURI(shareAsync.mock.calls[0][0])).toMatch(/_doc-1\/Inverter manual\.pdf$/);
  await press(/Inverter manual/);
  expect(navigation.getCurrentRoute().params).toEqual({ documentId: 'doc-1' });
});

test('an opened PDF is kept for offline use, until sign-out', async () => {
  await openViewer();
  await settle();
  const { uri } = screen.UNSAFE_getByType('Pdf').props.source;
  expect(await storedFileUri(documentFile(MANUAL))).toBe(uri);
  expect(download).toHaveBeenCalledTimes(1);
  await settle(endSession);
  expect(new File(uri).exists).toBe(false);
});

test('the copy of a document that someone deleted is dropped', async () => {
  const { server, emit } = await openList();
  const uri = await storedFileUri(documentFile(MANUAL));
  server.routes['GET /documents'] = [];
  await emit({ type: 'changed', siteId: 'site-1', what: 'documents' });
  expect(new File(uri).exists).toBe(false);
});

test('half a download is never shown, and Retry fetches it again', async () => {
  download.mockImplementationOnce(async (_url, target) => {
    target.write('%P');
    throw new Error('Connection lost');
  });
  await openViewer();
  await screen.findByText('The file could not be downloaded.');
  await press('Retry');
  expect(await new File(screen.UNSAFE_getByType('Pdf').props.source.uri).text()).toBe('%PDF');
});

test('deleting asks first, then goes back', async () => {
  const { server, navigation } = await openViewer({ 'DELETE /documents/doc-1': '' });
  await press('Delete document');
  await press('Delete');
  expect(server.callsTo('DELETE /documents/doc-1')).toHaveLength(1);
  expect(navigation.getCurrentRoute().name).toBe('Sites');
});

test('Expo Go hands a PDF to the share sheet', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  await openViewer();
  await screen.findByText('This PDF cannot be shown here');
  await press('Open in another app');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
