import { runInNewContext } from 'node:vm';

import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { HtmlView } from '../../../src/services/views/HtmlView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

const getWebView = () => screen.UNSAFE_getByType(WebView);

/** Renders the view and runs its injected script against the few DOM members that it uses. */
function renderDocument({ contentHeight = 0, onLinkPress } = {}) {
  render(<HtmlView html="<!DOCTYPE html><p>Notes</p>" onLinkPress={onLinkPress} />);
  const page = {};
  const postMessage = (data) => getWebView().props.onMessage({ nativeEvent: { data } });

  runInNewContext(getWebView().props.injectedJavaScript, {
    window: { ReactNativeWebView: { postMessage } },
    document: {
      documentElement: { getBoundingClientRect: () => ({ height: contentHeight }) },
      addEventListener: (type, listener) => (page.click = listener),
    },
    ResizeObserver: function ResizeObserver(listener) {
      this.observe = () => (page.resize = listener);
    },
  });
  return page;
}

test('takes the height of its content', () => {
  const page = renderDocument({ contentHeight: 120.4 });

  act(() => page.resize());

  expect(StyleSheet.flatten(getWebView().props.containerStyle).height).toBe(121);
});

test('keeps the data detectors of its first render, which iOS cannot change', () => {
  const page = renderDocument({ contentHeight: 120 });
  const { dataDetectorTypes } = getWebView().props;

  act(() => page.resize());

  expect(getWebView().props.dataDetectorTypes).toBe(dataDetectorTypes);
});

test('reports a link press instead of navigating', () => {
  const onLinkPress = jest.fn();
  const preventDefault = jest.fn();
  const target = { closest: () => ({ href: 'https://example.com/' }) };

  renderDocument({ onLinkPress }).click({ target, preventDefault });

  expect(onLinkPress).toHaveBeenCalledWith('https://example.com/');
  expect(preventDefault).toHaveBeenCalled();
});

test('ignores a press on plain text', () => {
  const onLinkPress = jest.fn();

  renderDocument({ onLinkPress }).click({ target: { closest: () => null } });

  expect(onLinkPress).not.toHaveBeenCalled();
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['intent://scan', false],
])('answers a request for %s with %s', (url, expectedAnswer) => {
  renderDocument();
  const { originWhitelist, onShouldStartLoadWithRequest } = getWebView().props;

  expect(originWhitelist).toEqual(['*']);
  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'mounts a new web view after %s',
  (handlerName) => {
    renderDocument();
    const terminatedWebView = getWebView();

    act(() => terminatedWebView.props[handlerName]());

    expect(getWebView() === terminatedWebView).toBe(false);
  },
);
