import { getDocumentAsync } from 'expo-document-picker';

/** Sets the file picker's next result. The test file must mock expo-document-picker. */
export function setPickedDocument(name: string, size = 1000) {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, size, uri: `file:///cache/${name}`, lastModified: 0 }],
  });
}
