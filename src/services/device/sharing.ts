import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { OutgoingFile, Sharing } from '../platform';

const APPLE_TYPES = { 'text/csv': 'public.comma-separated-values-text', 'image/png': 'public.png' };

function download({ name, mimeType, content }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}

export const sharing: Sharing = {
  // Any type may be picked: phones label CSV files in many ways, and the reader names a wrong one.
  pickFile: async () => {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return null;
    const file = asset.file ?? new File(asset.uri);
    return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  shareFile: async (outgoing) => {
    if (Platform.OS === 'web') return download(outgoing);
    const file = new File(Paths.cache, outgoing.name);
    file.create({ overwrite: true });
    await file.write(outgoing.content);
    await shareAsync(file.uri, { mimeType: outgoing.mimeType, UTI: APPLE_TYPES[outgoing.mimeType] });
  },

  shareText: async (message) => {
    await Share.share({ message });
  },

  copyText,
};
