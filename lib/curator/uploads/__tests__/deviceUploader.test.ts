import NativeFormData from 'react-native/Libraries/Network/FormData';
import { deviceUploader } from '@/lib/services/deviceUploader';

it('hands React Native a file part with its URI, type and a name that survives encoding', () => {
  const xhr = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn() };
  Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: jest.fn(() => xhr) });

  void deviceUploader.upload({
    url: 'https://api.example.com/curator/imports',
    headers: {},
    fields: {},
    file: { uri: 'file:///cache/1.csv', name: 'State parks (2027).csv', type: 'text/csv' },
    signal: new AbortController().signal,
    onUploadProgress: jest.fn(),
    onDownloadProgress: jest.fn(),
  });

  expect(xhr.send.mock.calls[0][0].getParts()).toMatchObject([
    {
      uri: 'file:///cache/1.csv',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="State_parks_(2027).csv"',
        'content-type': 'text/csv',
      },
    },
  ]);
});
