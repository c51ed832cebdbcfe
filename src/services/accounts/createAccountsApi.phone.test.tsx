/* eslint-disable @react-native/no-deep-imports -- These globals have no top-level export. */
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXmlHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
/* eslint-enable @react-native/no-deep-imports */

const mockSendRequest = jest.fn();
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    addListener: jest.fn(),
    sendRequest: (...parameters) => mockSendRequest(...parameters),
  },
}));
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

/** axios detects its environment on import, so the globals come first. */
function createPhoneApi() {
  globalThis.FormData = NativeFormData;
  globalThis.XMLHttpRequest = NativeXmlHttpRequest;
  return require('./createAccountsApi').createAccountsApi('http://127.0.0.1');
}

test("feedback reaches React Native's networking as multipart with a file URI", async () => {
  const file = {
    uri: 'file:///cache/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  };
  const nativeRequest = new Promise(resolve =>
    mockSendRequest.mockImplementation(
      (_method, _trackingName, _url, headers, body) =>
        resolve({ headers, body }),
    ),
  );

  void createPhoneApi().sendFeedback('Hello', file);

  const { headers, body } = await nativeRequest;
  // Android refuses any other type, and both systems add the boundary.
  expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
  expect(body.getParts()).toMatchObject([
    { fieldName: 'message', string: 'Hello' },
    { fieldName: 'attachment', ...file },
  ]);
});
