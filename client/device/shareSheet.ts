import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

const files = {
  invitation: { name: 'invitation.txt', mimeType: 'text/plain', UTI: 'public.plain-text' },
  myData: { name: 'my-recycling-data.json', mimeType: 'application/json', UTI: 'public.json' },
};

/** expo-sharing takes files only. False when the phone cannot share. */
async function share(kind: keyof typeof files, text: string, dialogTitle: string): Promise<boolean> {
  const { name, ...type } = files[kind];
  try {
    if (!(await isAvailableAsync())) return false;
    const file = new File(Paths.cache, name);
    await file.write(text);
    await shareAsync(file.uri, { ...type, dialogTitle });
    return true;
  } catch {
    return false;
  }
}

export const shareSheet = {
  shareText: (text: string, title: string): Promise<boolean> => share('invitation', text, title),
  saveMyData: (json: string, title: string): Promise<boolean> => share('myData', json, title),

  /** A file must outlast the sheet, since the chosen app may read it later. */
  clear(): void {
    for (const { name } of Object.values(files)) {
      const file = new File(Paths.cache, name);
      if (file.exists) file.delete();
    }
  },
};
