import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Image } from 'react-native';
import { Reader } from '../../src/components/reader/Reader';
import { readingOf } from '../../src/stores/reading';

const FOLDER = 'file:///shelf/book/';
const mockFiles = {};
const mockWebView = { props: undefined, commands: [], mounts: 0 };
const mockLeave = jest.fn();

jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    WebView(props) {
      mockWebView.props = props;
      useEffect(() => void mockWebView.mounts++, []);
      useImperativeHandle(props.ref, () => ({
        injectJavaScript: (script) =>
          new Function('window', script)({ receiveCommand: (command) => mockWebView.commands.push(command) }),
      }));
      return null;
    },
  };
});
jest.mock('expo-file-system', () => ({
  File: function File(folder, name) {
    return { uri: folder + name, write: (text) => (mockFiles[name] = text) };
  },
}));
jest.mock('../../src/device/bookFiles', () => ({
  openBookFiles: async () => ({
    folderUrl: 'file:///shelf/book/',
    text: async (name) => mockFiles[name],
    url: async (name) => `file:///shelf/book/${name}`,
    close() {},
  }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({ setOptions() {}, canGoBack: () => true, goBack: mockLeave }),
}));
// An ES module that the renderer needs only to print itself.
jest.mock('stringify-entities', () => ({}));
// Jest cannot follow a dynamic import.
jest.mock('@library/viewer/faces', () => ({
  ...jest.requireActual('@library/viewer/faces'),
  FACES: { serif: async () => require('@library/viewer/generated/serif') },
}));
jest.mock('../../src/components/reader/NativeText', () => ({
  NativeText: require('../../src/components/reader/NativeTextRenderer').default,
}));

function shelve(...texts: string[]) {
  const parts = texts.map((text, at) => {
    const file = `part-${at + 1}.xhtml`;
    mockFiles[file] = `<html><body><p>${text}<img src="bookres-1.png"/></p></body></html>`;
    const flow = { direction: 'ltr', writingMode: 'horizontal-tb' };
    return { file, href: `c${at}.xhtml`, charOffset: 0, chars: text.length, resources: ['bookres-1.png'], ...flow };
  });
  const contents = parts.map((_, part) => ({ label: `Chapter ${part + 1}`, part, offset: 0, children: [] }));
  mockFiles['manifest.json'] = JSON.stringify({ title: 'The River', direction: 'ltr', parts, contents, pageList: [] });
}

const post = (event) => act(async () => mockWebView.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
const sent = (type) => mockWebView.commands.filter((command) => command.type === type);
const pageAt = (cause, place, text = '') =>
  post({ type: 'page', cause, place, text, first: place, next: place, pagesLeft: 3 });

const settled = () => act(() => new Promise((resolve) => setTimeout(resolve)));

let serial = 0;
let titleId: string;
async function open(memberId = 'ada') {
  render(<Reader item={{ memberId, titleId, localPath: 'book', title: { title: 'The River' } }} />);
  await settled();
}
async function reopen(memberId?: string) {
  screen.unmount();
  await open(memberId);
  await post({ type: 'ready' });
  return sent('open').at(-1).at;
}

beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.spyOn(Image, 'getSize').mockImplementation(() => {});
  titleId = `title-${++serial}`;
  Object.assign(mockWebView, { props: undefined, commands: [], mounts: 0 });
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(false);
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  shelve('The spring rises.', 'It said "hush" \u2028 and ran on to the sea.');
});

test("the web view gets the book's folder and nothing else, and parts cross the bridge whole", async () => {
  await open();
  const { props } = mockWebView;
  expect(mockFiles['viewer.html']).toContain("default-src 'none'");
  expect(props).toMatchObject({ source: { uri: `${FOLDER}viewer.html` }, allowingReadAccessToURL: FOLDER });
  expect(props.allowFileAccessFromFileURLs ?? props.allowUniversalAccessFromFileURLs).toBeUndefined();
  const urls = [`${FOLDER}viewer.html`, 'about:blank', 'https://example.org/viewer.html', `${FOLDER}part-1.xhtml`];
  expect(urls.map((url) => props.onShouldStartLoadWithRequest({ url }))).toEqual([true, true, false, false]);
  expect(require('expo-keep-awake').activateKeepAwakeAsync).toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Next page' }));
  await post({ type: 'ready' });
  expect(mockWebView.commands.map(({ type }) => type)).toEqual(['face', 'marks', 'open', 'turn']);
  expect(sent('open')[0].look.animate).toBe(false);
  await post({ type: 'needPart', part: 1 });
  expect(sent('part')[0].source.html).toBe(mockFiles['part-2.xhtml'].replace('bookres', `${FOLDER}bookres`));
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('the place comes back after %s', async (kill) => {
  await open();
  await post({ type: 'ready' });
  await pageAt('turn', { part: 1, offset: 8 });
  await act(async () => mockWebView.props[kill]());
  await post({ type: 'ready' });
  expect(mockWebView.mounts).toBe(2);
  expect(sent('face')).toHaveLength(2);
  expect(sent('open')[1].at).toEqual({ part: 1, offset: 8 });
});

test("a move is saved and a new layout is not; the place is the member's own and follows its words", async () => {
  await open();
  await post({ type: 'ready' });
  await pageAt('turn', { part: 1, offset: 21 }, 'ran on to the sea.');
  await pageAt('layout', { part: 1, offset: 0 });
  expect(readingOf('ada', titleId).getState().percent).toBe(76);
  expect(await reopen()).toEqual({ part: 1, offset: 21 });
  expect(await reopen('ben')).toEqual({ part: 0, offset: 0 });
  shelve('A new preface.', 'The spring rises.', 'And so it ran on\n to the sea.');
  expect(await reopen()).toEqual({ part: 2, offset: 10 });
});

test('a screen reader gets native text, can read on and can leave', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await open();
  await settled();
  expect(screen.getByText('The spring rises.')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Read on' }));
  await settled();
  expect(screen.getByText(/ran on to the sea/)).toBeTruthy();
  expect(readingOf('ada', titleId).getState().lastPosition.href).toBe('c1.xhtml');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(mockLeave).toHaveBeenCalled();
});

test('a part that cannot be shown offers Retry', async () => {
  await open();
  await post({ type: 'failed' });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await settled();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeTruthy();
});
